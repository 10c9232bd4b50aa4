// Every route names one of these rules. A record outside the caller's circles answers 404, as if
// it did not exist; 403 is for what their role may not do.
import type { Role, User } from '@dilasa/core/people';
import { and, arrayContains, eq, isNotNull, or, type Column, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Session } from '../auth/sessions';
import { invalid, Refused } from '../http/refusal';
import { incidents, isLiveIncident, type IncidentRow } from '../incidents/tables';
import { patients } from '../patients/tables';
import type { Work } from '../work';
import { findCircle, SEATS, type Circle } from './circle';

/** Refuses a request, or grants what its handler may work on. */
export type Rule<Request, Grant> = (
  work: Work,
  session: Session,
  request: Request,
) => Grant | Promise<Grant>;

export interface InCircle {
  actor: User;
  circle: Circle;
}

/** For lists: `scope` is a condition on `patients`. */
export interface AcrossCircles {
  actor: User;
  scope: SQL;
}

export interface OnIncident extends InCircle {
  incident: IncidentRow;
}

interface ById {
  params: { id: string };
}

/** Finds the patient whom a request is about; undefined when it names no record. */
type Locator<Request> = (
  work: Work,
  request: Request,
  actor: User,
) => string | undefined | Promise<string | undefined>;

function actorOf({ user }: Session): User {
  if (!user) throw new Refused('not_enrolled');
  return user;
}

export function requireRole(actor: User, allowed: readonly Role[]): void {
  if (!allowed.includes(actor.role)) throw new Refused('forbidden');
}

export const isMember = ({ actor, circle }: InCircle) => circle.seats[actor.role] === actor.id;

/** A condition on `patients`: those in whose circle this person sits. */
export const seatsPerson = ({ id, role }: Pick<User, 'id' | 'role'>) => eq(SEATS[role], id);

/**
 * A condition on `incidents` joined with `patients`. Only the patient sees one that was never
 * raised, and a paged care manager sees a stranger's until it closes.
 */
export const showsIncidentTo = (person: Pick<User, 'id' | 'role'>) =>
  or(
    and(seatsPerson(person), person.role === 'patient' ? undefined : isNotNull(incidents.raisedAt)),
    and(isLiveIncident, arrayContains(incidents.pagedIds, [person.id])),
  );

function namedPatientId(request: object): string | undefined {
  const parts: { patientId?: string }[] = Object.values(request);
  return parts.find((part) => part.patientId)?.patientId;
}

/** The `patientId` of the path, query or body, which a patient may leave out. */
const namedPatient =
  (allowed: readonly Role[]): Locator<object> =>
  (_work, request, actor) => {
    const patientId = namedPatientId(request);
    if (patientId) return patientId;
    requireRole(actor, allowed);
    if (actor.role !== 'patient') throw invalid('patientId', 'required');
    return actor.id;
  };

export const patientInPath: Locator<ById> = (_work, { params }) => params.id;

type PatientTable = PgTable & {
  id: Column;
  patientId: AnyPgColumn<{ data: string; notNull: true }>;
};

/** The patient who owns the row that the path's `id` names. */
export const ownerOf =
  (table: PatientTable) =>
  async ({ db }: Work, { params }: ById) => {
    const [row] = await db
      .select({ id: table.patientId })
      .from(table)
      .where(eq(table.id, params.id));
    return row?.id;
  };

/** Anyone with a token, enrolled or not. */
export const signedIn: Rule<unknown, { session: Session }> = (_work, session) => ({ session });

/** For what concerns no one patient. */
export const hasRole =
  (allowed: readonly Role[]): Rule<unknown, { actor: User }> =>
  (_work, session) => {
    const actor = actorOf(session);
    requireRole(actor, allowed);
    return { actor };
  };

/** Those who hold one of these roles around the patient whom the request is about. */
export const inCircle =
  <Request extends object>(
    allowed: readonly Role[],
    locate: Locator<Request> = namedPatient(allowed),
  ): Rule<Request, InCircle> =>
  async (work, session, request) => {
    const actor = actorOf(session);
    const patientId = await locate(work, request, actor);
    // A transaction needs the lock that `findCircle` takes.
    const isPreloaded = patientId === actor.id && !work.inTransaction;
    const circle = isPreloaded
      ? session.ownCircle
      : patientId && (await findCircle(work, patientId));
    if (!circle || !isMember({ actor, circle })) throw new Refused('not_found');
    requireRole(actor, allowed);
    return { actor, circle };
  };

/** For a list of the named patient's records, or else those of all the caller's patients. */
export const acrossCircles =
  (allowed: readonly Role[]): Rule<object, AcrossCircles> =>
  async (work, session, request) => {
    if (namedPatientId(request)) {
      const { actor, circle } = await inCircle(allowed)(work, session, request);
      return { actor, scope: eq(patients.id, circle.patientId) };
    }
    const { actor } = await hasRole(allowed)(work, session, request);
    return { actor, scope: seatsPerson(actor) };
  };

/** Those who may see the incident that the path names. */
export const onIncident =
  (allowed: readonly Role[]): Rule<ById, OnIncident> =>
  async (work, session, request) => {
    const actor = actorOf(session);
    const patientId = await ownerOf(incidents)(work, request);
    const circle = patientId && (await findCircle(work, patientId));
    const [visible] = await work.db
      .select({ incident: incidents })
      .from(incidents)
      .innerJoin(patients, eq(patients.id, incidents.patientId))
      .where(and(eq(incidents.id, request.params.id), showsIncidentTo(actor)));
    if (!circle || !visible) throw new Refused('not_found');
    requireRole(actor, allowed);
    return { actor, circle, incident: visible.incident };
  };
