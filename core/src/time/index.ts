export * from './day';
export * from './duration';
export * from './moment';
