import type { Escalation } from '@dilasa/core/escalations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '@/api/paging';
import { openLink } from '@/notifications/links';
import { useUser } from '@/session/store';
import { Section, ShowMore } from '@/ui';
import { EscalationFacts } from './EscalationFacts';
import { EscalationSheet } from './EscalationSheet';
import { useEscalations } from './queries';

/** A patient's open or closed escalations, on their page. Draws nothing when there are none. */
export function PatientEscalations({
  patientId,
  status,
}: Pick<Escalation, 'patientId' | 'status'>) {
  const { t } = useTranslation();
  const query = useEscalations(status, patientId);
  const escalations = itemsOf(query.data);
  const [shownId, setShownId] = useState<string>();
  // A clinician reads it in place. The care manager works on it in their queue.
  const openInQueue = (id: string) => openLink(`/queues/escalations/${id}`);
  const show = useUser().role === 'care_manager' ? openInQueue : setShownId;

  return (
    <>
      {(escalations.length > 0 || query.error) && (
        <Section title={t(`escalations.sections.${status}`)}>
          {escalations.map((escalation) => (
            <EscalationFacts
              key={escalation.id}
              escalation={escalation}
              onPress={() => show(escalation.id)}
            />
          ))}
          <ShowMore query={query} />
        </Section>
      )}
      {shownId && <EscalationSheet id={shownId} onClose={() => setShownId(undefined)} />}
    </>
  );
}
