import { EventEmitter } from 'node:events';

type Listener = (...payload: unknown[]) => void;

interface SocketServer {
  isReachable(): boolean;
  /** Handles a client event and resolves to its acknowledgement. */
  handleEvent(name: string, payload: unknown): Promise<unknown>;
}

/** Stands in for a Socket.IO client: an event emitter with the same event names. */
export function emitterSocket(server: SocketServer) {
  const events = new EventEmitter();
  const socket = {
    connected: false,
    /** False tells the app that reconnecting is up to it. */
    active: false,
    on(name: string, listener: Listener) {
      events.on(name, listener);
      return socket;
    },
    off(name: string, listener: Listener) {
      events.off(name, listener);
      return socket;
    },
    onAny: (listener: Listener) => socket.on('*', listener),
    timeout: (timeoutMs: number) => ({
      emitWithAck: (name: string, payload: unknown) =>
        new Promise((resolve, reject) => {
          setTimeout(() => reject(new Error('operation has timed out')), timeoutMs);
          server.handleEvent(name, payload).then(resolve, console.error);
        }),
    }),
    connect() {
      queueMicrotask(() => {
        socket.connected = server.isReachable();
        if (socket.connected) events.emit('connect');
        else events.emit('connect_error', new Error('websocket error'));
      });
      return socket;
    },
    disconnect() {
      if (!socket.connected) return socket;
      socket.connected = false;
      events.emit('disconnect');
      return socket;
    },
    /** The server's end. An event is lost on a socket that is not connected. */
    deliver(name: string, payload: unknown) {
      if (!socket.connected) return;
      events.emit('*', name, payload);
      events.emit(name, payload);
    },
  };
  return socket.connect();
}
