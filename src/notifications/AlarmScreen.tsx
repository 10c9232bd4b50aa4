import Siren from 'lucide-react-native/icons/siren';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIncident } from '@/incidents/queries';
import { useIncidentWording } from '@/incidents/wording';
import { useUser } from '@/session/store';
import { Button, Icon, Screen, Text } from '@/ui';
import { followIncident, silenceAlarm, type Alarm } from './alarms';
import { incidentHref, openLink } from './links';

interface AlarmScreenProps {
  alarm: Alarm;
  /** How many more alarms ring behind this one. */
  waiting: number;
  onSeen: () => void;
}

export function AlarmScreen({ alarm, waiting, onSeen }: AlarmScreenProps) {
  const { t } = useTranslation();
  const user = useUser();
  const wording = useIncidentWording();
  const { data: incident, error } = useIncident(alarm.id);
  const isGone = error?.code === 'not_found';

  useEffect(() => {
    if (isGone) silenceAlarm(alarm.id);
    else if (incident) followIncident(incident, user);
  }, [alarm.id, incident, isGone, user]);

  function open() {
    onSeen();
    openLink(incidentHref(user.role, alarm));
  }

  const lines = incident
    ? [...wording.account(incident), wording.standing(incident)]
    : [t(`incidents.cause.${alarm.trigger}`)];

  return (
    <Screen
      scheme="emergency"
      footer={
        <>
          {waiting > 0 && (
            <Text variant="strong" className="text-center">
              {t('notifications.alarm.more', { count: waiting })}
            </Text>
          )}
          <Button size="large" label={t('notifications.alarm.open')} onPress={open} />
          <Button
            variant="outline"
            icon={VolumeX}
            label={t('notifications.alarm.silence')}
            onPress={onSeen}
          />
        </>
      }
    >
      <View className="grow items-center justify-center gap-2.5">
        <View className="mb-3 rounded-full bg-white/15 p-3.5">
          <View className="h-20 w-20 items-center justify-center rounded-full bg-white">
            <Icon icon={Siren} tone="emergency" size={42} />
          </View>
        </View>
        <Text variant="eyebrow" tone="white">
          {incident ? wording.eyebrow(incident) : t('sos.name')}
        </Text>
        <Text variant="hero" role="heading" className="max-w-full text-center">
          {t('incidents.needsHelp', { name: alarm.patientName })}
        </Text>
        <Text variant="lead" className="max-w-full text-center">
          {lines.join('\n')}
        </Text>
      </View>
    </Screen>
  );
}
