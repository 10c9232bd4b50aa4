import type { EmergencyCard } from '@dilasa/core/incidents';
import { medicineName } from '@dilasa/core/prescriptions';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Text } from '@/ui';
import { keepWithUnit, scheduleOf } from './wording';

/** Every medicine in one row, and none folded away: the hidden one could be the blood thinner. */
export function MedicinesRow({ medicines }: Pick<EmergencyCard, 'medicines'>) {
  const { t } = useTranslation();
  return (
    <Row
      icon={Pill}
      title={t(medicines.length > 0 ? 'prescriptions.current' : 'prescriptions.noneRecorded')}
    >
      {medicines.map((medicine, index) => (
        <View key={index} className="mt-1.5 flex-row flex-wrap gap-x-2">
          <Text variant="detail" tone="ink" className="shrink">
            {keepWithUnit(medicineName(medicine))}
          </Text>
          {/* A separate Text, so that a dose pattern such as 1-0-1 never wraps at a hyphen. */}
          <Text variant="detail">{scheduleOf(t, medicine)}</Text>
        </View>
      ))}
    </Row>
  );
}
