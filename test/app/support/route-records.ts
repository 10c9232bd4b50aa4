import { randomUUID } from 'node:crypto';
import { appointmentSchema, appointmentsApi } from '@dilasa/core/appointments';
import { escalationDetailSchema, escalationsApi } from '@dilasa/core/escalations';
import { orderSchema, ordersApi } from '@dilasa/core/orders';
import { after, MINUTE } from '@dilasa/core/time';
import { videoApi } from '@dilasa/core/video';
import { changeIncident, openIncident } from '../../doubles/routes/incidents';
import { server } from './server';

// Each function adds a record to the in-memory server and returns its id.

export function createIncident() {
  const incident = openIncident(server, { id: randomUUID(), trigger: 'manual' });
  return changeIncident(server, incident, { status: 'responding' }, server.team.careManager).id;
}

export function createAppointment() {
  const { patient, cardiologist } = server.team;
  const id = randomUUID();
  const appointment = appointmentSchema.parse({
    id,
    patientId: patient.id,
    patient,
    kind: 'teleconsult',
    hostId: cardiologist.id,
    host: cardiologist,
    startAt: after(Date.now(), 5 * MINUTE),
    endAt: after(Date.now(), 20 * MINUTE),
    durationMin: 15,
    status: 'scheduled',
    origin: 'routine',
    autoScheduled: true,
    roomName: id,
    note: '',
    patientJoinedAt: null,
    hostJoinedAt: null,
    needsFollowUp: false,
  });
  server.on(appointmentsApi.get, () => appointment);
  server.on(videoApi.issueTicket, () => ({ ticket: randomUUID() }));
  return id;
}

export function createOrder() {
  const { patient } = server.team;
  const createdAt = new Date().toISOString();
  const order = orderSchema.parse({
    id: randomUUID(),
    patientId: patient.id,
    patientName: patient.name,
    patientPhone: patient.phone,
    kind: 'medicine',
    items: [{ name: 'Aspirin', rxcui: null, qty: 30, prescribedAs: null, discontinued: false }],
    address: '14 Shanti Nagar, Jaipur',
    discountPct: 10,
    status: 'requested',
    timeline: [{ status: 'requested', at: createdAt, by: 'patient' }],
    refillEveryDays: null,
    nextRefillAt: null,
    refillOfId: null,
    leftOut: [],
    appointmentId: null,
    createdAt,
  });
  server.on(ordersApi.get, () => order);
  return order.id;
}

export function createEscalation() {
  const { patient } = server.team;
  const escalation = escalationDetailSchema.parse({
    id: randomUUID(),
    patientId: patient.id,
    patientName: patient.name,
    patientPhone: patient.phone,
    cause: 'by_hand',
    reason: 'Replace the cuff',
    missed: null,
    alertId: null,
    notifiedIds: [],
    notified: [],
    notes: [],
    status: 'open',
    createdAt: new Date().toISOString(),
    closedAt: null,
  });
  server.on(escalationsApi.get, () => escalation);
  return escalation.id;
}
