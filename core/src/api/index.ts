export * from './endpoint';
export * from './refusal';
export * from './shapes';
