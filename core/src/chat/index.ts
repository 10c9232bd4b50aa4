export * from './api';
export * from './thread';
