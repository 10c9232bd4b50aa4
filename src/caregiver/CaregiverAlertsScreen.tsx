import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoOpenAlerts } from '@/alerts/NoOpenAlerts';
import { useAlertGroups } from '@/alerts/queries';
import { useFormat } from '@/i18n/format';
import { ConnectionLostBanner } from '@/realtime/ConnectionLostBanner';
import { Screen, ScreenHeader, Segmented } from '@/ui';
import { PagedList } from '@/ui/PagedList';
import { OpenAlertCard } from './OpenAlertCard';
import { ResolvedAlerts } from './ResolvedAlerts';
import { useCaredFor } from './use-cared-for';

const VIEWS = ['open', 'resolved'] as const;

export function CaregiverAlertsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const groups = useAlertGroups();
  const { patients } = useCaredFor();
  const [view, setView] = useState<(typeof VIEWS)[number]>('open');
  const nameOf = (patientId: string) =>
    patients.length > 1 ? patients.find(({ id }) => id === patientId)?.name : undefined;

  return (
    <Screen
      scroll={false}
      header={
        <>
          <ScreenHeader eyebrow={format.names(patients)} title={t('alerts.title')} />
          <Segmented
            label={t('alerts.title')}
            options={VIEWS.map((value) => ({ value, label: t(`caregiver.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
    >
      <ConnectionLostBanner />
      {view === 'resolved' ? (
        <ResolvedAlerts nameOf={nameOf} />
      ) : (
        <PagedList
          query={groups}
          keyOf={({ key }) => key}
          renderItem={(group) => (
            <OpenAlertCard group={group} patientName={nameOf(group.latest.patientId)} />
          )}
          empty={<NoOpenAlerts />}
        />
      )}
    </Screen>
  );
}
