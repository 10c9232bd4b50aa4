import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { PairedDevices } from '@/readings/devices/PairedDevices';
import { openAddReading } from '@/readings/routes';
import { UnsentReadings } from '@/readings/unsent/UnsentReadings';
import { useVitalWording } from '@/readings/wording';
import { useUser } from '@/session/store';
import { IconButton, Screen, ScreenHeader } from '@/ui';
import { HistoryPanel } from './HistoryPanel';
import { useChosenVital } from './use-chosen-vital';
import { VitalChips } from './VitalChips';

export function VitalsScreen() {
  const { t } = useTranslation();
  const wording = useVitalWording();
  const { id } = useUser();
  const vital = useChosenVital();
  return (
    <Screen>
      <ScreenHeader
        eyebrow={t('history.tab')}
        title={wording.name(vital)}
        action={
          <IconButton icon={Plus} label={t('readings.add')} onPress={() => openAddReading(vital)} />
        }
      />
      <UnsentReadings />
      <VitalChips chosen={vital} />
      <HistoryPanel patientId={id} vital={vital} />
      <PairedDevices />
    </Screen>
  );
}
