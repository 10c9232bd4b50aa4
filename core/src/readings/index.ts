export * from './api';
export * from './batch';
export * from './clinical-limits';
export * from './judge';
export * from './measurement';
export * from './range';
export * from './reading';
export * from './vitals';
