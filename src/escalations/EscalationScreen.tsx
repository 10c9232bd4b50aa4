import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FamilyContacts } from '@/patients/FamilyContacts';
import { QueryView, Screen, ScreenHeader, useWide } from '@/ui';
import { EscalationView } from './EscalationView';
import { NoteForm } from './NoteForm';
import { useEscalation } from './queries';

export function EscalationScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEscalation(id);
  // Old data outlives a failed refresh, but not a change of care team.
  const data = query.error?.code === 'not_found' ? undefined : query.data;

  return (
    <Screen wide>
      <ScreenHeader
        back={!useWide()}
        eyebrow={data && t('escalations.one')}
        title={data?.patientName ?? t('escalations.one')}
      />
      <QueryView query={{ ...query, data }}>
        {(escalation) => (
          <>
            <EscalationView escalation={escalation}>
              <FamilyContacts
                patient={{
                  id: escalation.patientId,
                  name: escalation.patientName,
                  phone: escalation.patientPhone,
                }}
                link={{
                  label: t('plan.seePlan'),
                  onPress: () => router.push(`/queues/${escalation.patientId}?section=plan`),
                }}
              />
            </EscalationView>
            <NoteForm key={id} escalation={escalation} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
