import { useDetail } from '@/navigation/use-detail';
import { PagedList } from '@/ui/PagedList';
import { GroupCard } from './GroupCard';
import { NoOpenAlerts } from './NoOpenAlerts';
import { useAlertGroups } from './queries';
import { useResolveSheet } from './use-resolve-sheet';

/** Every patient's alert groups. `tab` is the path under which a patient's page opens. */
export function AlertQueue({ tab }: { tab: string }) {
  const groups = useAlertGroups();
  const detail = useDetail(tab);
  const resolve = useResolveSheet();
  return (
    <>
      <PagedList
        query={groups}
        keyOf={({ key }) => key}
        renderItem={(group) => (
          <GroupCard
            group={group}
            selected={detail.isOpen(group.latest.patientId)}
            onOpenPatient={() => detail.open(group.latest.patientId)}
            onResolve={resolve.ask}
          />
        )}
        empty={<NoOpenAlerts />}
      />
      {resolve.sheet}
    </>
  );
}
