import { useTranslation } from 'react-i18next';
import { PatientSwitch } from '@/caregiver/PatientSwitch';
import { useCaredFor } from '@/caregiver/use-cared-for';
import { CprCard } from '@/first-aid/CprCard';
import { SuggestedCard } from '@/first-aid/SuggestedCard';
import { WhatToDoNow } from '@/first-aid/WhatToDoNow';
import { useTodaysMedicines } from '@/prescriptions/queries';
import { ConnectionLostBanner } from '@/realtime/ConnectionLostBanner';
import { ErrorBanner, Screen, ScreenHeader, Section } from '@/ui';
import { AmbulanceFacts } from './AmbulanceFacts';
import { CallForHelp } from './CallForHelp';
import { CallPatientOrManager } from './CallPatientOrManager';
import { OutcomeBanner } from './OutcomeBanner';
import { usePatientIncident } from './use-patient-incident';

/** Works with or without an SOS, and offline from the last data. The ambulance is always first. */
export function CaregiverEmergencyScreen() {
  const { t } = useTranslation();
  const { query, patients, current } = useCaredFor();
  const { live, ended } = usePatientIncident(current?.id);
  const medicines = useTodaysMedicines(current?.id);

  return (
    <Screen urgent>
      <ScreenHeader back title={t('incidents.emergency.title')} />
      {current && patients.length > 1 && (
        <PatientSwitch patients={patients} currentId={current.id} />
      )}
      {ended && <OutcomeBanner incident={ended} />}
      <CallForHelp incident={live} />
      <CprCard />
      {live && <SuggestedCard incident={live} />}
      {live && <ConnectionLostBanner />}
      {current ? (
        <>
          <CallPatientOrManager patient={current} responder={live?.responder} />
          <Section title={t('incidents.emergency.tellAmbulance')}>
            <AmbulanceFacts card={current} medicines={medicines} incident={live} />
          </Section>
        </>
      ) : (
        <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />
      )}
      <WhatToDoNow />
    </Screen>
  );
}
