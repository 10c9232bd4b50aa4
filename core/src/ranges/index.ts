export * from './api';
export * from './change';
