export * from './api';
export * from './emergency-card';
export * from './erratic-rate';
export * from './incident';
