export * from './adherence';
export * from './api';
export * from './habit';
export * from './plan';
export * from './tasks';
