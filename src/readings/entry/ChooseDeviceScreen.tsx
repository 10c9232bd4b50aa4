import { DEVICE_FOR, vitals } from '@dilasa/core/readings';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Screen, ScreenHeader } from '@/ui';
import { VITAL_ICONS } from '../icons';
import { openAddReading } from '../routes';
import { useVitalWording } from '../wording';

export function ChooseDeviceScreen() {
  const { t } = useTranslation();
  const wording = useVitalWording();
  return (
    <Screen>
      <ScreenHeader back eyebrow={t('readings.add')} title={t('readings.entry.choose')} />
      <RowGroup>
        {vitals.map((vital) => (
          <Row
            key={vital}
            icon={VITAL_ICONS[vital]}
            title={wording.name(vital)}
            detail={t(`readings.devices.names.${DEVICE_FOR[vital]}`)}
            onPress={() => openAddReading(vital)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
