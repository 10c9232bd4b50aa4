import type { Patient } from '@dilasa/core/patients';
import { habitKinds } from '@dilasa/core/plan';
import { PatientEscalations } from '@/escalations/PatientEscalations';
import { QueryView } from '@/ui';
import { AdherenceStrip } from '../adherence/AdherenceStrip';
import { usePlan } from '../queries';
import { DosesSection } from './DosesSection';
import { GoalsSection } from './GoalsSection';
import { HabitsSection } from './HabitsSection';

/** The Plan tab of a patient's page. */
export function PlanSection({ patient }: { patient: Patient }) {
  return (
    <QueryView query={usePlan(patient.id)}>
      {(plan) => (
        <>
          <AdherenceStrip patientId={patient.id} />
          <PatientEscalations patientId={patient.id} status="open" />
          <GoalsSection plan={plan} />
          {habitKinds.map((kind) => (
            <HabitsSection key={kind} plan={plan} kind={kind} />
          ))}
          <DosesSection plan={plan} />
          <PatientEscalations patientId={patient.id} status="closed" />
        </>
      )}
    </QueryView>
  );
}
