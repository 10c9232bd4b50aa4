export * from './api';
export * from './signal';
