export const staffRoles = ['cardiologist', 'coach', 'care_manager'] as const;
export const roles = ['patient', 'caregiver', ...staffRoles] as const;

export type Role = (typeof roles)[number];
export type StaffRole = (typeof staffRoles)[number];

export const isStaff = (role: Role): role is StaffRole =>
  role !== 'patient' && role !== 'caregiver';
