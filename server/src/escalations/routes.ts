import { escalationsApi } from '@dilasa/core/escalations';
import { staffRoles } from '@dilasa/core/people';
import { acrossCircles, inCircle, ownerOf } from '../access/policy';
import { route } from '../http/route';
import { addNote, closeByHand } from './follow-up';
import { listEscalations, loadEscalation } from './load';
import { openByHand } from './open';
import { escalations } from './tables';

const itsCareManager = inCircle(['care_manager'], ownerOf(escalations));

export const escalationRoutes = [
  route(
    escalationsApi.list,
    acrossCircles(['caregiver', ...staffRoles]),
    ({ db }, { query, ...access }) => listEscalations(db, access, query),
  ),

  route(escalationsApi.get, inCircle(staffRoles, ownerOf(escalations)), ({ db }, { params }) =>
    loadEscalation(db, params.id),
  ),

  route(escalationsApi.open, inCircle(['care_manager']), (work, { body, ...access }) =>
    openByHand(work, access, body),
  ),

  route(escalationsApi.addNote, itsCareManager, (work, { params, body, ...access }) =>
    addNote(work, access, params.id, body),
  ),

  route(escalationsApi.close, itsCareManager, (work, { params, body, ...access }) =>
    closeByHand(work, access, params.id, body),
  ),
];
