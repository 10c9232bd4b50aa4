import type { Incident, TimelineKind } from '@dilasa/core/incidents';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { Card, Section, Text } from '@/ui';

const CALLS_FOR_HELP: TimelineKind[] = ['raised', 'repeated', 'paged'];

export function Timeline({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { timeline } = incident;

  function describeEntry({ kind, by, trigger }: Incident['timeline'][number]) {
    if (kind === 'opened') return t(`incidents.cause.${trigger ?? incident.trigger}`);
    if (trigger && trigger !== 'manual') return t(`incidents.cause.${trigger}`);
    return t(`incidents.timeline.${kind}`, { name: by?.name });
  }

  return (
    <Section title={t('incidents.timeline.title')}>
      <Card>
        <View role="list" className="gap-3">
          {timeline.map((entry, index) => (
            <View key={index} role="listitem" className="flex-row gap-3">
              <View className="items-center pt-1.5">
                <View
                  className={`h-2.5 w-2.5 rounded-full ${CALLS_FOR_HELP.includes(entry.kind) ? 'bg-critical' : 'bg-accent'}`}
                />
                {index < timeline.length - 1 && (
                  <View className="-mb-3.5 mt-1 w-px flex-1 bg-line" />
                )}
              </View>
              <View className="flex-1">
                <Text variant="label">{describeEntry(entry)}</Text>
                <Text variant="caption">{format.dayTime(entry.at, now)}</Text>
              </View>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}
