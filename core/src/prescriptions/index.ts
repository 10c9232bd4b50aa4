export * from './api';
export * from './course';
export * from './drug-name';
export * from './prescription';
