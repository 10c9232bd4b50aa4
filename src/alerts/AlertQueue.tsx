import { useDetail } from '@/navigation/use-detail';
import { PagedList } from '@/ui/PagedList';
import { GroupCard } from './GroupCard';
import { NoOpenAlerts } from './NoOpenAlerts';
import { useAlertGroups } from './queries';

/** Every patient's alert groups. `tab` is the path under which a patient's page opens. */
export function AlertQueue({ tab }: { tab: string }) {
  const detail = useDetail(tab);
  return (
    <PagedList
      query={useAlertGroups()}
      keyOf={({ key }) => key}
      renderItem={(group) => (
        <GroupCard
          // The list reuses its cells, and an open sheet must not pass to another group.
          key={group.key}
          group={group}
          selected={detail.isOpen(group.latest.patientId)}
          onOpenPatient={() => detail.open(group.latest.patientId)}
        />
      )}
      empty={<NoOpenAlerts />}
    />
  );
}
