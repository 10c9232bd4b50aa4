import { useLocalSearchParams } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { usePatient } from '@/patients/patient-query';
import { isAccessDenied, PatientUnavailable } from '@/patients/PatientUnavailable';
import { EmptyState, Screen, ScreenHeader, Text } from '@/ui';
import { PagedList } from '@/ui/PagedList';
import { AuditEntryCard } from './AuditEntryCard';
import { useAuditTrail } from './queries';

export function AuditTrailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const patientName = usePatient(id).data?.name;
  const query = useAuditTrail(id);

  return (
    <Screen
      wide
      scroll={false}
      header={<ScreenHeader back eyebrow={patientName} title={t('audit.title')} />}
    >
      {isAccessDenied(query.error) ? (
        <PatientUnavailable />
      ) : (
        <PagedList
          query={query}
          tabIndex={0}
          keyOf={(entry) => entry.id}
          header={<Text variant="detail">{t('audit.appendOnly')}</Text>}
          renderItem={(entry) => <AuditEntryCard entry={entry} />}
          empty={<EmptyState icon={ScrollText} title={t('audit.empty')} />}
        />
      )}
    </Screen>
  );
}
