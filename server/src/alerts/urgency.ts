import { reviewsAlerts } from '@dilasa/core/alerts';
import type { User } from '@dilasa/core/people';
import { sql } from 'drizzle-orm';
import { alerts } from './tables';

/** Ranks an SOS over a critical reading over a warning. */
export const urgency = sql`case when ${alerts.kind} = 'sos' then 3 when ${alerts.severity} = 'critical' then 2 else 1 end`;

const isOpen = sql`${alerts.status} = 'open'`;

/**
 * Whether an unresolved alert still waits for this person. A coach's acknowledgement does not take
 * a critical one off the cardiologist's or the care manager's list.
 */
export const waitsFor = ({ role }: User) =>
  reviewsAlerts(role)
    ? sql`(${isOpen} or (${alerts.severity} = 'critical' and not ${alerts.reviewed}))`
    : isOpen;
