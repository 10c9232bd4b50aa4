export * from './alert';
export * from './api';
export * from './damping';
