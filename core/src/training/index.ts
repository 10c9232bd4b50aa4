export * from './api';
export * from './content';
export * from './course';
export * from './cpr';
export * from './module';
export * from './progress';
