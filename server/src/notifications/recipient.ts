import { sql } from 'drizzle-orm';
import { SEATS } from '../access/circle';
import { incidents, isLiveIncident } from '../incidents/tables';
import { patients } from '../patients/tables';
import { isActiveUser, users } from '../people/tables';
import { notifications } from './tables';

const { userId, patientId, incidentId } = notifications;

const hasAccess = sql`exists (
  select from ${users}, ${patients}
  left join ${incidents} on ${incidents.id} = ${incidentId} and ${isLiveIncident}
  where ${users.id} = ${userId} and ${isActiveUser} and ${patients.id} = ${patientId}
    and (${userId} in ${Object.values(SEATS)} or ${userId} = any(${incidents.pagedIds}))
)`;

/**
 * Whether a notification's recipient may still hear of its patient, checked at each delivery.
 * It is nested because Drizzle drops table names from the top level of a RETURNING expression.
 */
export const recipientHasAccess = sql<boolean>`${hasAccess}`;
