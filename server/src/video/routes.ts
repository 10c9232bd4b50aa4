import { videoApi } from '@dilasa/core/video';
import { inCircle, ownerOf } from '../access/policy';
import { appointments } from '../appointments/tables';
import { publicRoute, route } from '../http/route';
import { transact } from '../work';
import { issueTicket, redeemTicket } from './tickets';

const patientOrClinician = inCircle(['patient', 'cardiologist', 'coach'], ownerOf(appointments));

export const videoRoutes = [
  route(
    videoApi.issueTicket,
    async (work, session, request) => ({
      ...(await patientOrClinician(work, session, request)),
      session,
    }),
    (work, { actor, session, params }) =>
      issueTicket(work, { userId: actor.id, sessionId: session.id, appointmentId: params.id }),
  ),

  publicRoute(videoApi.redeemTicket, (services, { body }) =>
    transact(services, (work) => redeemTicket(work, body.ticket, services.settings.relay)),
  ),
];
