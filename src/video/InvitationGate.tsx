import type { PropsWithChildren } from 'react';

/** Invitations are opened by browsers alone. */
export const InvitationGate = ({ children }: PropsWithChildren) => children;
