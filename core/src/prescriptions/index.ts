export * from './api';
export * from './course';
export * from './prescription';
