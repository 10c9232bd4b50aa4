import { itemsOf } from '@/api/paging';
import { ErrorBanner } from '@/ui';
import { GroupBanner } from './GroupBanner';
import { useAlertGroups } from './queries';
import { useResolveSheet } from './use-resolve-sheet';

/** One patient's unresolved alerts. They always fit one page: there are few kinds of group. */
export function PatientAlerts({ patientId }: { patientId: string }) {
  const groups = useAlertGroups(patientId);
  const resolve = useResolveSheet();
  return (
    <>
      <ErrorBanner error={groups.error} onRetry={() => void groups.refetch()} />
      {itemsOf(groups.data).map((group) => (
        <GroupBanner key={group.key} group={group} onResolve={resolve.ask} />
      ))}
      {resolve.sheet}
    </>
  );
}
