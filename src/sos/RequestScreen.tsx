import { useKeepAwake } from 'expo-keep-awake';
import { CountdownScreen } from './CountdownScreen';
import type { SosRequest } from './store';
import { SymptomScreen } from './SymptomScreen';
import { UncancelledScreen } from './UncancelledScreen';
import { UnsentScreen } from './UnsentScreen';

const SCREENS = {
  picker: SymptomScreen,
  countdown: CountdownScreen,
  unsent: UnsentScreen,
  uncancelled: UncancelledScreen,
};

export function screenOf({ phase, trigger }: SosRequest): keyof typeof SCREENS {
  if (phase === 'unsent' || phase === 'uncancelled') return phase;
  return trigger === 'manual' ? 'picker' : 'countdown';
}

export function RequestScreen({ request }: { request: SosRequest }) {
  // A sleeping phone runs no timers.
  useKeepAwake('sos', { suppressDeactivateWarnings: true });
  const Shown = SCREENS[screenOf(request)];
  return <Shown request={request} />;
}
