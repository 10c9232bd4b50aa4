import { useTranslation } from 'react-i18next';
import { Row, type Glyph } from '@/ui';

/** A blank says "Not recorded", which for allergies is not the same as none. */
export function FactRow({ icon, label, value }: { icon: Glyph; label: string; value: string }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={icon}
      tone={value ? 'accent' : 'muted'}
      title={value || t('patients.notRecorded')}
      detail={label}
    />
  );
}
