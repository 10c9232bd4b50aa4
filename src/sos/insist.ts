import { SECOND } from '@dilasa/core/time';
import NetInfo from '@react-native-community/netinfo';
import { toApiError } from '@/api/api-error';

const TRY_EVERY = 1.5 * SECOND;

interface Insistence<Answer> {
  /** Must be safe to repeat. Between two requests, it should check `isStopped`. */
  ask: (isStopped: () => boolean) => Promise<Answer>;
  /** In milliseconds. */
  patience: number;
  /** Also called for an answer that was still on its way when patience ran out. */
  onAnswer: (answer: Answer) => void;
  onGiveUp: () => void;
}

async function isHopeless(cause: unknown) {
  const error = toApiError(cause);
  if (error.code === 'offline') return (await NetInfo.fetch()).isConnected === false;
  return !error.isTransient;
}

/**
 * Asks again and again until there is an answer. No try waits for the one before it, which may hang
 * on a dead connection. Returns a function that stops it without a word.
 */
export function insist<Answer>({ ask, patience, onAnswer, onGiveUp }: Insistence<Answer>) {
  let stage: 'trying' | 'given up' | 'over' = 'trying';
  const repeat = setInterval(tryOnce, TRY_EVERY);
  const limit = setTimeout(giveUp, patience);

  function leave(next: typeof stage) {
    stage = next;
    clearInterval(repeat);
    clearTimeout(limit);
  }

  function giveUp() {
    if (stage !== 'trying') return;
    leave('given up');
    onGiveUp();
  }

  function accept(answer: Answer) {
    if (stage === 'over') return;
    leave('over');
    onAnswer(answer);
  }

  function tryOnce() {
    ask(() => stage === 'over').then(accept, async (error) => {
      if (await isHopeless(error)) giveUp();
    });
  }

  tryOnce();
  return () => leave('over');
}
