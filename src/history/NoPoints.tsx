import type { Period } from '@dilasa/core/history';
import type { Vital } from '@dilasa/core/readings';
import { useTranslation } from 'react-i18next';
import { VITAL_ICONS } from '@/readings/icons';
import { openAddReading } from '@/readings/routes';
import { useUser } from '@/session/store';
import { EmptyState } from '@/ui';

interface NoPointsProps {
  patientId: string;
  vital: Vital;
  days: Period;
}

export function NoPoints({ patientId, vital, days }: NoPointsProps) {
  const { t } = useTranslation();
  const isOwn = useUser().id === patientId;
  const add = { label: t('readings.add'), onPress: () => openAddReading(vital) };
  return (
    <EmptyState
      icon={VITAL_ICONS[vital]}
      title={t('history.empty.title', { days })}
      message={t(`history.empty.${isOwn ? 'forPatient' : 'forOthers'}`)}
      action={isOwn ? add : undefined}
    />
  );
}
