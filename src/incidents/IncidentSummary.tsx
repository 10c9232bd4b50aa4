import type { Incident } from '@dilasa/core/incidents';
import Check from 'lucide-react-native/icons/check';
import Headset from 'lucide-react-native/icons/headset';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, CallAmbulanceButton, Card, ErrorBanner, Text, ThemeScope } from '@/ui';
import { CloseSheet } from './CloseSheet';
import { OutcomeBanner } from './OutcomeBanner';
import { useChangeIncident } from './queries';
import { useIncidentWording } from './wording';

const SHARE_OF_ROW = 'shrink grow basis-60';

/** What happened, who has it in hand, and the care manager's next move. */
export function IncidentSummary({ incident, canAct }: { incident: Incident; canAct: boolean }) {
  const { t } = useTranslation();
  const wording = useIncidentWording();
  const respond = useChangeIncident(incident.id);
  const [isClosing, setClosing] = useState(false);
  const account = wording.account(incident).join('\n');

  if (incident.endedAt) {
    return (
      <>
        <OutcomeBanner incident={incident} />
        <Card>
          <Text>{account}</Text>
        </Card>
      </>
    );
  }

  const nextMove = incident.awaitsResponse ? (
    <Button
      variant="onRed"
      icon={Headset}
      label={t(incident.responder ? 'incidents.confirm' : 'incidents.respond')}
      busy={respond.isPending}
      className={SHARE_OF_ROW}
      onPress={() => respond.mutate({ status: 'responding' })}
    />
  ) : (
    <Button
      variant="outline"
      icon={Check}
      label={t('incidents.close.open')}
      className={SHARE_OF_ROW}
      onPress={() => setClosing(true)}
    />
  );

  return (
    <>
      <ThemeScope scheme="emergency" className="gap-1.5 rounded-card bg-page p-5">
        <Text variant="heading" aria-live="polite">
          {wording.standing(incident)}
        </Text>
        <Text>{account}</Text>
        <View className="mt-2.5 flex-row flex-wrap gap-3">
          {canAct && nextMove}
          <CallAmbulanceButton
            variant={canAct && incident.awaitsResponse ? 'outline' : 'onRed'}
            className={SHARE_OF_ROW}
          />
        </View>
      </ThemeScope>
      <ErrorBanner error={respond.error} />
      {isClosing && <CloseSheet incident={incident} onClose={() => setClosing(false)} />}
    </>
  );
}
