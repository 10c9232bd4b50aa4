export * from './api';
export * from './entry';
