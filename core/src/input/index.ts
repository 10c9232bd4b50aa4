export * from './digits';
export * from './number';
export * from './phone';
export * from './text';
