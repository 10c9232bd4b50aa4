import { z } from 'zod';
import { idParams, idSchema, pageOf, pageQuery, type Endpoints } from '../api';
import { newStaffSchema, profileChangeSchema, userSchema } from './user';

export const meApi = {
  get: {
    summary: 'The signed-in person; 404 until they are enrolled',
    method: 'GET',
    path: '/me',
    response: userSchema,
  },
  change: {
    summary: 'Change your own name or language',
    method: 'PATCH',
    path: '/me',
    body: profileChangeSchema,
    response: userSchema,
  },
} satisfies Endpoints;

const staffMemberSchema = userSchema.extend({ patientCount: z.number() });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const staffApi = {
  list: {
    summary: 'Active staff, by name',
    method: 'GET',
    path: '/staff',
    query: pageQuery,
    response: pageOf(staffMemberSchema),
  },
  add: {
    summary: 'Add a staff member',
    method: 'POST',
    path: '/staff',
    body: newStaffSchema,
    response: userSchema,
  },
  deactivate: {
    summary: 'Deactivate a staff member, handing any patients to a colleague of the same role',
    method: 'POST',
    path: '/staff/:id/deactivate',
    params: idParams,
    body: z.object({ successorId: idSchema.optional() }),
    response: userSchema,
  },
} satisfies Endpoints;
