import { createHash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** A token is stored only as this. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');
