import type { DeviceKind } from '@dilasa/core/devices';

export const serialOf = (kind: DeviceKind) => `SIM-${kind.toUpperCase()}-0001`;
