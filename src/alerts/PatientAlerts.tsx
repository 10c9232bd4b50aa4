import type { Alert } from '@dilasa/core/alerts';
import { itemsOf } from '@/api/paging';
import { ErrorBanner } from '@/ui';
import { CollapsedGroupBanner } from './CollapsedGroupBanner';
import { GroupBanner } from './GroupBanner';
import { useAlertGroups } from './queries';
import { useResolveSheet } from './use-resolve-sheet';

interface PatientAlertsProps {
  patientId: string;
  /** Groups of these kinds show as one expandable line. */
  collapsedKinds?: Alert['kind'][];
}

/** One patient's unresolved alerts. They always fit one page: there are few kinds of group. */
export function PatientAlerts({ patientId, collapsedKinds = [] }: PatientAlertsProps) {
  const groups = useAlertGroups(patientId);
  const resolve = useResolveSheet();
  return (
    <>
      <ErrorBanner error={groups.error} onRetry={() => void groups.refetch()} />
      {itemsOf(groups.data).map((group) =>
        collapsedKinds.includes(group.latest.kind) ? (
          <CollapsedGroupBanner key={group.key} group={group} onResolve={resolve.ask} />
        ) : (
          <GroupBanner key={group.key} group={group} onResolve={resolve.ask} />
        ),
      )}
      {resolve.sheet}
    </>
  );
}
