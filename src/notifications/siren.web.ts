import { SECOND } from '@dilasa/core/time';
import { noop } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';
import alarm from '../../assets/alarm.wav';

// Web Audio, because its state tells whether the browser blocks sound before an alarm needs it.
let context: AudioContext | undefined;
let recording: AudioBuffer | undefined;

const speaker = () => (context ??= new AudioContext());

const unblock = () => void speaker().resume().catch(noop);

async function load() {
  if (recording) return recording;
  const response = await fetch(Asset.fromModule(alarm).uri);
  recording = await speaker().decodeAudioData(await response.arrayBuffer());
  return recording;
}

/** A browser allows sound from the first click or key press. */
function unblockOnTouch(signal: AbortSignal) {
  for (const name of ['click', 'keyup']) addEventListener(name, unblock, { capture: true, signal });
}

export function soundSiren(): () => void {
  const stopping = new AbortController();
  const { signal } = stopping;
  unblockOnTouch(signal);

  function play(buffer: AudioBuffer) {
    if (signal.aborted) return;
    const source = new AudioBufferSourceNode(speaker(), { buffer, loop: true });
    source.connect(speaker().destination);
    source.start();
    signal.addEventListener('abort', () => source.stop());
  }
  load().then(play, (error: unknown) => console.warn('The alarm could not be loaded', error));
  return () => stopping.abort();
}

export function useSoundBlock() {
  const [isBlocked, setBlocked] = useState(false);

  useEffect(() => {
    const leaving = new AbortController();
    const check = () => setBlocked(speaker().state !== 'running');
    load().catch(noop);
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
