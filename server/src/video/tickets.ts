// A phone's browser has no session, so it gets a ticket in its address. An address is kept in the
// browser's history, so the ticket is traded at once for a pass that only that page holds.
import { isJoinable, joinWindow, otherSideOf } from '@dilasa/core/appointments';
import { before, MINUTE } from '@dilasa/core/time';
import type { Admission } from '@dilasa/core/video';
import { and, eq, gt } from 'drizzle-orm';
import { circleOf } from '../access/circle';
import { loadAppointment } from '../appointments/load';
import { appointmentRow, updateAppointment } from '../appointments/record';
import { hashToken, newToken } from '../auth/tokens';
import { Refused } from '../http/refusal';
import type { Settings } from '../settings';
import type { Work } from '../work';
import { iceServersUntil } from './relay';
import { roomKeys, type RoomKey } from './tables';

const TICKET_LIFETIME = 2 * MINUTE;

type Holder = Pick<RoomKey, 'userId' | 'sessionId' | 'appointmentId'>;

/** Checked at every step, as the call may since have been moved or handed to another host. */
async function openCallOf({ db, now }: Work, { userId, appointmentId }: Holder) {
  const call = await loadAppointment(db, appointmentId);
  const other = otherSideOf(call, userId);
  if (!other) throw new Refused('forbidden');
  if (!isJoinable(call, now)) throw new Refused('room_closed');
  return { call, other };
}

export async function issueTicket(work: Work, holder: Holder) {
  await openCallOf(work, holder);
  const ticket = newToken();
  const key = { ...holder, issuedAt: work.now, ticketHash: hashToken(ticket), passHash: null };
  await work.db
    .insert(roomKeys)
    .values(key)
    .onConflictDoUpdate({ target: roomKeys.userId, set: key });
  return { ticket };
}

export async function redeemTicket(
  work: Work,
  ticket: string,
  relay: Settings['relay'],
): Promise<Admission> {
  const pass = newToken();
  const isFresh = gt(roomKeys.issuedAt, before(work.now, TICKET_LIFETIME));
  const [key] = await work.db
    .update(roomKeys)
    .set({ ticketHash: null, passHash: hashToken(pass) })
    .where(and(eq(roomKeys.ticketHash, hashToken(ticket)), isFresh))
    .returning();
  if (!key) throw new Refused('ticket_expired');

  const { call, other } = await openCallOf(work, key);
  const isHost = key.userId === call.hostId;
  return { pass, isHost, other, iceServers: iceServersUntil(joinWindow(call).end, relay) };
}

/** Records that the holder of a pass has come in. The first to do so makes the call live. */
export async function enterRoom(work: Work, pass: unknown) {
  if (typeof pass !== 'string') throw new Refused('ticket_expired');
  const [key] = await work.db
    .select()
    .from(roomKeys)
    .where(eq(roomKeys.passHash, hashToken(pass)));
  if (!key) throw new Refused('ticket_expired');

  const { patientId } = await appointmentRow(work, key.appointmentId);
  const circle = await circleOf(work, patientId);
  const { call } = await openCallOf(work, key);
  const joinedAt = key.userId === patientId ? 'patientJoinedAt' : 'hostJoinedAt';
  if (!call[joinedAt]) {
    await updateAppointment(work, circle, call.id, { status: 'live', [joinedAt]: work.now });
  }
  return { key, call };
}
