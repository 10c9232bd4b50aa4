import type { RefusalCode } from '@dilasa/core/api';
import { SECOND } from '@dilasa/core/time';
import type { Admission, Signal } from '@dilasa/core/video';
import { randomUUID } from 'expo-crypto';
import { openLink, type Link } from './link';
import { openRoomSocket } from './socket';
import type { CallState, CallStore } from './state';

const LONGEST_SILENCE = 15 * SECOND;

/** Whatever fails here ends in silence, and it is the silence that the person is told of. */
const report = (error: unknown) => console.warn('A step of the call failed', error);

/**
 * Enters the room and links up with whoever is there, afresh each time either side comes back.
 * The host makes every offer, so that two never cross. Answers with the way to stop.
 */
export function converse(
  { pass, isHost, iceServers }: Admission,
  { getState, setState, subscribe }: CallStore,
  onRefusal: (code: RefusalCode) => void,
): () => void {
  /** The other side's sockets so far. Only the last still speaks for them. */
  let met: string[] = [];
  let link: Link | undefined;
  const earlyCandidates = new Set<Extract<Signal, { type: 'candidate' }>>();
  let silence: ReturnType<typeof setTimeout> | undefined;

  function show(phase: CallState['phase']) {
    clearTimeout(silence);
    if (phase !== 'waiting')
      silence = setTimeout(() => setState({ phase: 'stalled' }), LONGEST_SILENCE);
    if (phase !== getState().phase) setState({ phase });
  }

  function dropLink() {
    link?.close();
    link = undefined;
    setState({ theirs: {} });
  }

  function startLink(linkId: string) {
    dropLink();
    link = openLink({
      linkId,
      iceServers,
      send: socket.send,
      ourTracks: () => getState().ours,
      onTrack: (track) =>
        setState(({ theirs }) => ({ theirs: { ...theirs, [track.kind]: track } })),
      onMedia: () => show('talking'),
    });
    return link;
  }

  function announce() {
    const { isMuted, ours } = getState();
    socket.send({ type: 'present', isMuted, hasCamera: ours.video !== undefined });
  }

  function meet(peer: string) {
    met.push(peer);
    dropLink();
    show('linking');
    announce();
    if (isHost) startLink(randomUUID()).offer().catch(report);
  }

  function standAlone() {
    dropLink();
    show('waiting');
  }

  function feedCandidates() {
    for (const signal of earlyCandidates) {
      if (signal.linkId !== link?.linkId || !link.takesCandidates()) continue;
      earlyCandidates.delete(signal);
      link.addCandidate(signal.candidate).catch(report);
    }
  }

  async function hear(signal: Signal, from: string) {
    if (signal.type !== 'left' && !met.includes(from)) meet(from);
    if (from !== met.at(-1)) return;

    switch (signal.type) {
      case 'present':
        return setState({ theirDevices: signal });
      case 'left':
        return standAlone();
      case 'offer':
        await startLink(signal.linkId).accept(signal);
        return feedCandidates();
      case 'answer':
        if (signal.linkId === link?.linkId) await link.accept(signal);
        return feedCandidates();
      case 'candidate':
        earlyCandidates.add(signal);
        return feedCandidates();
    }
  }

  show('entering');
  const socket = openRoomSocket(pass, {
    onEnter() {
      met = [];
      standAlone();
      announce();
    },
    // Media needs no server, so a link is kept through a break.
    onBreak: () => link ?? show('entering'),
    onSignal: (signal, from) => hear(signal, from).catch(report),
    onRefusal,
  });

  const unsubscribe = subscribe(({ ours, isMuted }, previous) => {
    if (ours === previous.ours && isMuted === previous.isMuted) return;
    announce();
    link?.sendOurTracks().catch(report);
  });

  return () => {
    unsubscribe();
    socket.close();
    dropLink();
    clearTimeout(silence);
  };
}
