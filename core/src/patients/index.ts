export * from './api';
export * from './enrolment';
export * from './patient';
