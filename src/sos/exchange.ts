import { SOS_TIMING, type Incident } from '@dilasa/core/incidents';
import { useProgramme } from '@/api/programme';
import { dial } from '@/platform/dialler';
import { insist } from './insist';
import { changeRequest, isHeldByServer, useSos } from './store';

type Ask = (isStopped: () => boolean) => Promise<Incident>;
type OnAnswer = (incident: Incident) => void;

let stopInsisting: (() => void) | undefined;

/** When the dialler opens, unless the server has answered by then. */
let dialAt: number | null = null;

export function stopExchange() {
  stopInsisting?.();
  dialAt = null;
}

/** Puts the patient's latest wish to the server, in place of any earlier one. */
export function exchange(
  ask: Ask,
  onAnswer: OnAnswer,
  onGiveUp: () => void,
  patience: number = SOS_TIMING.dialAfter,
) {
  stopExchange();
  stopInsisting = insist({ ask, patience, onAnswer, onGiveUp });
}

/** Dials if the patient wants help and the server may not know it. */
export function fallBackToDialler() {
  dialAt = null;
  const state = useSos.getState();
  const phase = state.request?.phase;
  if (phase !== 'sending' && (phase !== 'counting' || isHeldByServer(state))) return;
  changeRequest({ phase: 'unsent' });
  void dial(useProgramme.getState().ambulanceNumber);
}

export function exchangeOrDial(ask: Ask, onAnswer: OnAnswer) {
  // Pressing Send does not buy a silent server more time than the hold gave it.
  const limit = dialAt ?? Date.now() + SOS_TIMING.dialAfter;
  const accept: OnAnswer = (incident) => {
    dialAt = null;
    onAnswer(incident);
  };
  exchange(ask, accept, fallBackToDialler, limit - Date.now());
  dialAt = limit;
}
