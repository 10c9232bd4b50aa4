import type { Patient } from '@dilasa/core/patients';
import type { VitalRange } from '@dilasa/core/ranges';
import { hasTarget, vitalOf, vitals, WEIGHT_GAIN, type Vital } from '@dilasa/core/readings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { VITAL_ICONS } from '@/readings/icons';
import { useVitalWording } from '@/readings/wording';
import { useUser } from '@/session/store';
import { QueryView, Row, RowGroup, Text } from '@/ui';
import { usePersonalRanges } from './queries';
import { RangeSheet } from './RangeSheet';

export function RangesSection({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useVitalWording();
  const canEdit = useUser().id === patient.cardiologistId;
  const personal = usePersonalRanges(patient.id);
  const [editing, setEditing] = useState<Vital>();

  function originOf(vital: Vital, ranges: VitalRange[]) {
    const [newest] = ranges
      .filter(({ type }) => vitalOf(type) === vital)
      .sort((a, b) => b.setAt.localeCompare(a.setAt));
    if (!newest) return <Text variant="caption">{t('ranges.default')}</Text>;
    return (
      <Text variant="tag" tone="accent">
        {t('ranges.setBy', {
          name: format.shortName(newest.setByName),
          date: format.fullDate(newest.setAt),
        })}
      </Text>
    );
  }

  return (
    <>
      <QueryView query={personal}>
        {(ranges) => (
          <RowGroup>
            {vitals.map((vital) => {
              const isSet = hasTarget(vital, patient.ranges);
              return (
                <Row
                  key={vital}
                  icon={VITAL_ICONS[vital]}
                  tone={isSet ? 'accent' : 'muted'}
                  title={wording.name(vital)}
                  detail={
                    isSet
                      ? wording.targetWithUnit(vital, patient.ranges)
                      : wording.standing('no_target')
                  }
                  onPress={canEdit ? () => setEditing(vital) : undefined}
                >
                  {isSet && originOf(vital, ranges)}
                </Row>
              );
            })}
          </RowGroup>
        )}
      </QueryView>
      <Text variant="detail">
        {t('ranges.rule', WEIGHT_GAIN)} {!canEdit && t('ranges.readOnly', patient.cardiologist)}
      </Text>
      {editing && (
        <RangeSheet patient={patient} vital={editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
