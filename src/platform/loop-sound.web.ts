import { SECOND } from '@dilasa/core/time';
import { noop } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';

const SAMPLE_RATE = 44_100;

// Web Audio loops with no gap, and its state tells whether the browser blocks sound.
let context: AudioContext | undefined;
const recordings = new Map<number, AudioBuffer>();

const speaker = () => (context ??= new AudioContext());

const unblock = () => void speaker().resume().catch(noop);

async function load(asset: number) {
  const loaded = recordings.get(asset);
  if (loaded) return loaded;
  const response = await fetch(Asset.fromModule(asset).uri);
  // An offline context decodes without opening the audio device, which would block startup.
  const decoder = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE });
  const recording = await decoder.decodeAudioData(await response.arrayBuffer());
  recordings.set(asset, recording);
  return recording;
}

export const preloadSound = (asset: number) => void load(asset).catch(noop);

/** A browser allows sound from the first click or key press. */
function unblockOnTouch(signal: AbortSignal) {
  for (const name of ['click', 'keyup']) addEventListener(name, unblock, { capture: true, signal });
}

export function loopSound(asset: number) {
  const stopping = new AbortController();
  const { signal } = stopping;
  let startedAt: number | undefined;
  unblock();
  unblockOnTouch(signal);
  // A phone call suspends the context.
  const resumeTimer = setInterval(unblock, SECOND);
  signal.addEventListener('abort', () => clearInterval(resumeTimer));

  function play(buffer: AudioBuffer) {
    if (signal.aborted) return;
    const source = new AudioBufferSourceNode(speaker(), { buffer, loop: true });
    source.connect(speaker().destination);
    source.start();
    startedAt = speaker().currentTime;
    signal.addEventListener('abort', () => source.stop());
  }
  load(asset).then(play, (error: unknown) => console.warn('A sound could not be loaded', error));
  return {
    position: () => (startedAt === undefined ? 0 : speaker().currentTime - startedAt),
    stop: () => stopping.abort(),
  };
}

export function useSoundBlock() {
  const [isBlocked, setBlocked] = useState(false);

  useEffect(() => {
    const leaving = new AbortController();
    const check = () => setBlocked(speaker().state !== 'running');
    unblockOnTouch(leaving.signal);
    speaker().addEventListener('statechange', check, { signal: leaving.signal });
    // Sound that is allowed takes a moment to start running, too.
    const firstCheck = setTimeout(check, SECOND);
    return () => {
      clearTimeout(firstCheck);
      leaving.abort();
    };
  }, []);

  return { isBlocked, unblock };
}
