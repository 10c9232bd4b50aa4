export * from './api';
export * from './item';
export * from './lab-tests';
export * from './order';
export * from './refill';
export * from './status';
export * from './visit';
