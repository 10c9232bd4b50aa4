import { meApi, roles, staffApi } from '@dilasa/core/people';
import { hasRole } from '../access/policy';
import { route } from '../http/route';
import { deactivateStaff } from './deactivate';
import { changeOwnProfile } from './profile';
import { addStaff, listStaff } from './staff';

export const peopleRoutes = [
  route(meApi.get, hasRole(roles), (_work, { actor }) => actor),

  route(meApi.change, hasRole(roles), (work, { actor, body }) =>
    changeOwnProfile(work, actor, body),
  ),

  route(staffApi.list, hasRole(['care_manager']), ({ db }, { query }) =>
    listStaff(db, query.cursor),
  ),

  route(staffApi.add, hasRole(['care_manager']), (work, { actor, body }) =>
    addStaff(work, actor.id, body),
  ),

  route(staffApi.deactivate, hasRole(['care_manager']), (work, { actor, params, body }) =>
    deactivateStaff(work, actor, { staffId: params.id, successorId: body.successorId }),
  ),
];
