import type { Point } from '@dilasa/core/history';
import { isEditable } from '@dilasa/core/readings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { useVitalWording } from '@/readings/wording';
import { useUser } from '@/session/store';
import { TextLink } from '@/ui';
import { DeleteSheet } from './DeleteSheet';
import { EditSheet } from './EditSheet';

const ACTIONS = [
  { name: 'edit', Sheet: EditSheet },
  { name: 'delete', Sheet: DeleteSheet },
] as const;

/** Edit and Delete for a patient's own points. The sheet stands apart, to outlive its point. */
export function useCorrections(patientId: string) {
  const { t } = useTranslation();
  const wording = useVitalWording();
  const now = useNow();
  const isOwn = useUser().id === patientId;
  const [open, setOpen] = useState<{ point: Point; Sheet: typeof EditSheet }>();

  const actionsFor = (point: Point) =>
    isOwn &&
    isEditable(point, now) && (
      <View className="-my-3 flex-row gap-2">
        {ACTIONS.map(({ name, Sheet }) => (
          <TextLink
            key={name}
            label={t(`history.${name}.action`)}
            accessibilityLabel={t(`history.${name}.spoken`, { value: wording.withUnit(point) })}
            onPress={() => setOpen({ point, Sheet })}
          />
        ))}
      </View>
    );

  return {
    actionsFor,
    sheet: open && <open.Sheet point={open.point} onClose={() => setOpen(undefined)} />,
  };
}
