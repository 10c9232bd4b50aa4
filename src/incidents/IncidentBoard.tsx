import type { Incident } from '@dilasa/core/incidents';
import Archive from 'lucide-react-native/icons/archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ListPane } from '@/navigation/ListPane';
import { useDetail } from '@/navigation/use-detail';
import { FirstPatientBanner } from '@/patients/FirstPatientBanner';
import { NotificationsBanner } from '@/settings/NotificationsBanner';
import { EmptyState, QueryView, Segmented, useBottomSpace } from '@/ui';
import { PagedList } from '@/ui/PagedList';
import { mostUrgentFirst } from './facts';
import { IncidentRow } from './IncidentRow';
import { useEndedIncidents, useLiveIncidents } from './queries';

const VIEWS = ['live', 'past'] as const;

/** The care manager's live and past incidents. */
export function IncidentBoard() {
  const { t } = useTranslation();
  const paddingBottom = useBottomSpace();
  const detail = useDetail('/incidents');
  const [view, setView] = useState<(typeof VIEWS)[number]>('live');
  const live = useLiveIncidents();
  const past = useEndedIncidents({ enabled: view === 'past' });
  const count = live.data?.length ?? 0;

  const row = (incident: Incident) => (
    <IncidentRow
      key={incident.id}
      incident={incident}
      selected={detail.isOpen(incident.id)}
      onPress={() => detail.open(incident.id)}
    />
  );
  const empty = (
    <EmptyState
      icon={view === 'live' ? ShieldCheck : Archive}
      title={t(`incidents.board.empty.${view}.title`)}
      message={t(`incidents.board.empty.${view}.message`)}
    />
  );

  return (
    <ListPane
      eyebrow={count > 0 ? t('incidents.manyNeedHelp', { count }) : undefined}
      title={t('incidents.board.title')}
      controls={
        <Segmented
          label={t('incidents.board.title')}
          options={VIEWS.map((value) => ({ value, label: t(`incidents.board.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'past' ? (
        <PagedList query={past} keyOf={({ id }) => id} renderItem={row} empty={empty} />
      ) : (
        <ScrollView className="-mx-gutter -mt-1" contentContainerClassName="grow">
          <View className="grow gap-2.5 px-gutter pt-1" style={{ paddingBottom }}>
            {count === 0 && <FirstPatientBanner />}
            <QueryView query={live}>
              {(incidents) => (count > 0 ? [...incidents].sort(mostUrgentFirst).map(row) : empty)}
            </QueryView>
            <NotificationsBanner />
          </View>
        </ScrollView>
      )}
    </ListPane>
  );
}
