import { formatPhone } from '@dilasa/core/input';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { shortName } from '@/i18n/names';
import { useUser } from '@/session/store';
import { Button, EmptyState, QueryView, Screen } from '@/ui';
import { HomeHeader } from './HomeHeader';
import { openEmergency } from './open-emergency';
import { PatientOverview } from './PatientOverview';
import { useCaredFor } from './use-cared-for';

export function CaregiverHomeScreen() {
  const { t } = useTranslation();
  const { name, phone } = useUser();
  const { query, patients, current } = useCaredFor();

  return (
    <Screen
      urgent
      footer={
        <Button
          variant="danger"
          icon={Siren}
          label={t('caregiver.emergency')}
          onPress={() => openEmergency(current?.id)}
        />
      }
    >
      {current ? (
        <PatientOverview current={current} patients={patients} />
      ) : (
        <>
          <HomeHeader title={t('caregiver.greeting', { name: shortName(name) })} />
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={HeartHandshake}
                title={t('caregiver.unlinked.title')}
                message={t('caregiver.unlinked.detail', { phone: formatPhone(phone) })}
              />
            )}
          </QueryView>
        </>
      )}
    </Screen>
  );
}
