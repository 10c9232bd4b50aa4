import { fileURLToPath } from 'node:url';

// This file and the built bundle both stand one folder below server/.
const inServerFolder = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_FOLDER = inServerFolder('migrations');
export const CONTENT_FOLDER = inServerFolder('content');
export const WEB_APP_FOLDER = inServerFolder('../dist/web');
