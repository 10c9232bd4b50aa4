import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '@/session/store';
import { QueryView, Screen, ScreenHeader, useWide } from '@/ui';
import { EmergencyCard } from './EmergencyCard';
import { isRaised } from './facts';
import { IncidentContacts } from './IncidentContacts';
import { IncidentSummary } from './IncidentSummary';
import { Protocol } from './Protocol';
import { useIncident } from './queries';
import { Timeline } from './Timeline';
import { useIncidentWording } from './wording';

const COLUMN = 'shrink grow basis-72 gap-3';

/** One incident for staff. A care manager acts on it; the rest of the team follow. */
export function IncidentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const isManager = useUser().role === 'care_manager';
  const isBesideBoard = useWide() && isManager;
  const wording = useIncidentWording();
  const { data, error, isFetching, refetch } = useIncident(id);
  // Someone who has lost their access must not be left with an incident that looks live.
  const isLost = error?.code === 'not_found' && !data?.endedAt;
  const query = { data: isLost ? undefined : data, error, isFetching, refetch };
  const canAct = isManager && query.data !== undefined && isRaised(query.data);

  return (
    <Screen urgent wide key={id}>
      <ScreenHeader
        back={!isBesideBoard}
        eyebrow={query.data && wording.eyebrow(query.data)}
        title={query.data?.patientName ?? t('sos.name')}
      />
      <QueryView query={query}>
        {(incident) => (
          <>
            <IncidentSummary incident={incident} canAct={canAct} />
            <View className="flex-row flex-wrap gap-x-4 gap-y-3">
              <View className={COLUMN}>
                <IncidentContacts incident={incident} />
                <Protocol incident={incident} canAct={canAct} />
              </View>
              <View className={COLUMN}>
                <EmergencyCard incident={incident} />
                <Timeline incident={incident} />
              </View>
            </View>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
