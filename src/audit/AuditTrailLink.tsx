import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/session/store';
import { Row, RowGroup } from '@/ui';

/** Rendered for the care manager only. */
export function AuditTrailLink({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  if (useUser().role !== 'care_manager') return null;
  return (
    <RowGroup>
      <Row
        icon={ScrollText}
        title={t('audit.title')}
        detail={t('audit.summary')}
        onPress={() => router.push(`/patients/${patientId}/audit`)}
      />
    </RowGroup>
  );
}
