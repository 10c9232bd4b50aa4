import type { Admission } from '@dilasa/core/video';
import { converse } from './conversation';
import { CAMERA, openDevices, type Capture } from './devices';
import { createCallStore, type Absence } from './state';

/** One person's side of a call. Mute and camera off outlast leaving and coming back. */
export function createCall(admission: Admission, capture: Capture) {
  const store = createCallStore();
  const { getState, setState } = store;
  let visit = new AbortController();
  let isOpeningCamera = false;

  function stepOut(absence: Absence) {
    visit.abort();
    setState({ absence, ours: {} });
  }

  async function join() {
    visit.abort();
    visit = new AbortController();
    const { signal } = visit;
    setState({ phase: 'asking', absence: null, ours: {}, cameraProblem: null });

    // Asking for both makes one prompt. Without the camera, the call can still go on.
    const both = await openDevices(
      capture,
      { audio: true, video: getState().wantsCamera && CAMERA },
      signal,
    );
    if (signal.aborted) return;
    const { tracks, problem } = both.problem
      ? await openDevices(capture, { audio: true }, signal)
      : both;
    if (signal.aborted) return;
    if (problem) return stepOut({ cause: 'no_microphone', problem });

    setState({ ours: tracks, cameraProblem: both.problem });
    setMuted(getState().isMuted);
    const hangUp = converse(admission, store, (code) => stepOut({ cause: 'turned_away', code }));
    signal.addEventListener('abort', hangUp);
  }

  function setMuted(isMuted: boolean) {
    const { audio } = getState().ours;
    if (audio) audio.enabled = !isMuted;
    setState({ isMuted });
  }

  /** Off releases the camera, so that its light goes out too. */
  async function setCamera(wantsCamera: boolean) {
    const { audio, video } = getState().ours;
    if (!audio || isOpeningCamera) return;
    video?.stop();
    setState({ wantsCamera, ours: { audio }, cameraProblem: null });
    if (!wantsCamera) return;

    const { signal } = visit;
    isOpeningCamera = true;
    const { tracks, problem } = await openDevices(capture, { video: CAMERA }, signal);
    isOpeningCamera = false;
    if (!signal.aborted) setState({ ours: { audio, ...tracks }, cameraProblem: problem });
  }

  return {
    store,
    other: admission.other,
    join,
    leave: () => stepOut({ cause: 'left' }),
    setMuted,
    setCamera,
  };
}

export type Call = ReturnType<typeof createCall>;
