export * from './api';
export * from './escalation';
