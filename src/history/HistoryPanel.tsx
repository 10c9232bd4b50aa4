import { periods, type Period } from '@dilasa/core/history';
import type { Vital } from '@dilasa/core/readings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVitalWording } from '@/readings/wording';
import { Card, ErrorBanner, QueryView, Section, Segmented, Text } from '@/ui';
import { Chart } from './chart/Chart';
import { useCorrections } from './correct/use-corrections';
import { Figures } from './Figures';
import { Legend } from './Legend';
import { NoPoints } from './NoPoints';
import { PointDetail } from './PointDetail';
import { PointList } from './PointList';
import { DEFAULT_PERIOD, useHistory } from './queries';

interface HistoryPanelProps {
  patientId: string;
  vital: Vital;
  /** Names the vital, where the screen's title does not. */
  titled?: boolean;
}

/** One vital's chart with its figures, the selected reading, and the same points as a list. */
export function HistoryPanel({ patientId, vital, titled = false }: HistoryPanelProps) {
  const { t } = useTranslation();
  const wording = useVitalWording();
  const [days, setDays] = useState<Period>(DEFAULT_PERIOD);
  const [selectedId, select] = useState<string>();
  const { actionsFor, sheet } = useCorrections(patientId);

  const query = useHistory(patientId, vital, days);
  // Another period may stand in while this one loads; another vital may not.
  const history = query.data?.vital === vital ? query.data : undefined;
  const selected = history?.points.find(({ id }) => id === selectedId) ?? history?.points.at(-1);

  return (
    <>
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-center gap-3">
          {titled && (
            <Text variant="strong" role="heading" aria-level={2} className="grow-[99]">
              {wording.name(vital)}
            </Text>
          )}
          <View className="max-w-full grow">
            <Segmented
              label={t('history.period')}
              options={periods.map((value) => ({
                value,
                label: t('history.days', { days: value }),
              }))}
              value={days}
              onChange={setDays}
            />
          </View>
        </View>
        <View
          className={`min-h-80 gap-2 ${query.isPlaceholderData ? 'opacity-50' : 'opacity-100'}`}
        >
          <QueryView query={{ ...query, data: history }}>
            {(loaded) =>
              selected ? (
                <>
                  <Figures history={loaded} />
                  <Chart history={loaded} selected={selected} onSelect={({ id }) => select(id)} />
                  <Legend history={loaded} />
                </>
              ) : (
                <NoPoints patientId={patientId} vital={vital} days={days} />
              )
            }
          </QueryView>
        </View>
      </Card>
      {history && <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />}
      {history && selected && (
        <Section title={t('history.selected')}>
          <View aria-live="polite">
            <Card flush accessibilityLabel={t('history.selected')}>
              <PointDetail
                large
                point={selected}
                target={history.target}
                actions={actionsFor(selected)}
              />
            </Card>
          </View>
          {history.points.length > 1 && <PointList history={history} actionsFor={actionsFor} />}
        </Section>
      )}
      {sheet}
    </>
  );
}
