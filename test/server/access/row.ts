import type { Endpoint } from '@dilasa/core/api';
import type { Role } from '@dilasa/core/people';
import type { RequestParts } from '../../support/client';
import type { CareTeam } from '../../support/people';
import type { TestServer } from '../../support/server';

/** Who may make one call, stated apart from the server's own rules. */
export interface AccessRow {
  endpoint: Endpoint;
  allowed: readonly Role[] | 'anyone' | 'any token';
  /**
   * What becomes of people who are not assigned to the patient. By default the record does not
   * exist for them. With `by role` their role alone decides, and they learn nothing of the patient.
   */
  unassigned?: 'by role';
  /** A request about the team's patient that succeeds for an allowed role. Made anew after each success. */
  request?: (team: CareTeam, server: TestServer) => RequestParts | Promise<RequestParts>;
}

export const ofPatient = ({ patient }: CareTeam) => ({ query: { patientId: patient.id } });
