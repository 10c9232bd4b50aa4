import { randomUUID } from 'node:crypto';
import { devicesApi } from '@dilasa/core/devices';
import {
  intoMeasurements,
  judgeMeasurement,
  judgeReading,
  readingsApi,
  toMeasurement,
  UNITS,
  type Halves,
  type NewReading,
} from '@dilasa/core/readings';
import { onePage, route, type ServerState } from '../route';
import { openAlert } from './alerts';

/** Answers with those who were notified. */
function store(server: ServerState, halves: Halves<NewReading>) {
  const { ranges, readings, team } = server;
  const { id, finding, ...measured } = toMeasurement(halves, judgeMeasurement(halves, ranges));
  if (readings.some((reading) => reading.id === id)) return [];
  for (const half of halves) {
    readings.push({
      deviceId: null,
      ecgStripRef: null,
      finding,
      ...half,
      patientId: team.patient.id,
      measurementId: id,
      unit: UNITS[measured.vital],
      receivedAt: new Date().toISOString(),
      outOfRange: judgeReading(half, ranges) !== null,
    });
  }
  return finding ? openAlert(server, { ...measured, ...finding, readingId: id }).notifiedIds : [];
}

export const readingRoutes = [
  route(readingsApi.save, (server, { user, body }) => {
    const notifiedIds = intoMeasurements(body.readings).flatMap((halves) => store(server, halves));
    server.emit('record:change', { patientId: user.id, topic: 'readings' });
    const items = body.readings.map(({ id }) => server.readings.find((kept) => kept.id === id));
    return { items, notifiedIds: [...new Set(notifiedIds)] };
  }),

  route(readingsApi.list, ({ readings }, { query }) =>
    onePage(
      intoMeasurements(readings)
        .flat()
        .filter(({ type }) => !query.type || type === query.type),
    ),
  ),

  route(devicesApi.list, ({ devices }) => onePage(devices)),

  route(devicesApi.pair, ({ devices }, { user, body }) => {
    devices.unshift({
      ...body,
      id: randomUUID(),
      patientId: user.id,
      pairedAt: new Date().toISOString(),
    });
    return devices[0];
  }),
];
