export * from './api';
export * from './appointment';
export * from './automatic';
export * from './booking';
export * from './join-window';
export * from './slots';
