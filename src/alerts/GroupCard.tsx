import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PatientStatusRow } from '@/patients/PatientStatusRow';
import { Card, StatusPill, Text } from '@/ui';
import { AlertPill } from './AlertPill';
import { GroupActions, type GroupActionsProps } from './GroupActions';
import { isQuiet, urgencyOfGroup } from './look';
import { useSosCause } from './use-sos-cause';
import { useAlertWording } from './wording';

interface GroupCardProps extends GroupActionsProps {
  selected: boolean;
  onOpenPatient: () => void;
}

/** A group in the list of every patient's alerts. */
export function GroupCard({ group, selected, onOpenPatient, onResolve }: GroupCardProps) {
  const { t } = useTranslation();
  const wording = useAlertWording();
  const { patientName, latest, severity, waitingCount } = group;
  const cause = useSosCause(latest);
  const summary = wording.summary(group);
  const notes = [wording.repeats(group), wording.seen(latest)].filter(Boolean).join(' ');

  return (
    <Card flush selected={selected} accessibilityLabel={`${patientName}: ${summary}`}>
      <PatientStatusRow
        name={patientName}
        detail={wording.withAge(latest, cause)}
        pill={
          isQuiet(group) ? (
            <StatusPill
              tone={severity === 'critical' ? 'critical' : 'muted'}
              icon={Eye}
              label={t('alerts.seen')}
            />
          ) : (
            <AlertPill urgency={urgencyOfGroup(group)} count={waitingCount} />
          )
        }
        onPress={onOpenPatient}
      />
      <View className="gap-2.5 px-4 pb-3.5">
        {notes ? (
          <Text variant="detail" tone="ink">
            {notes}
          </Text>
        ) : null}
        <GroupActions group={group} onResolve={onResolve} />
      </View>
    </Card>
  );
}
