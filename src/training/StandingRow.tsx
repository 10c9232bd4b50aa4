import type { Standing } from '@dilasa/core/training';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Row } from '@/ui';
import { MODULE_ICONS } from './module-icons';
import { StandingMark } from './StandingMark';

/** One lesson of a caregiver's, as the care team sees it. */
export function StandingRow({ standing }: { standing: Standing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { completedAt, answered, answeredRight: right } = standing;
  const status = completedAt
    ? t('training.doneOn', { date: format.date(completedAt) })
    : t(`training.statuses.${standing.status}`);
  return (
    <Row
      icon={MODULE_ICONS[standing.icon]}
      title={standing.title}
      detail={answered ? `${status} · ${t('training.staff.answers', { right, answered })}` : status}
      trailing={<StandingMark standing={standing} />}
    />
  );
}
