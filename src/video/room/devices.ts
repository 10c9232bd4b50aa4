/** Where a call's own sound and picture come from. */
export type Capture = (wanted: MediaStreamConstraints) => Promise<MediaStream>;

/** One side's tracks, by their kind: `audio` and `video`. */
export type Tracks = Partial<Record<string, MediaStreamTrack>>;

export type DeviceProblem = 'refused' | 'unavailable';

/** Enough for a face, and light on a cheap phone and on mobile data. */
export const CAMERA: MediaTrackConstraints = {
  facingMode: 'user',
  width: 640,
  height: 480,
  frameRate: 24,
};

/** The tracks that were wanted, or why there are none. They are released when the visit ends. */
export async function openDevices(
  capture: Capture,
  wanted: MediaStreamConstraints,
  visit: AbortSignal,
): Promise<{ tracks: Tracks; problem: DeviceProblem | null }> {
  try {
    const tracks = (await capture(wanted)).getTracks();
    const release = () => tracks.forEach((track) => track.stop());
    if (visit.aborted) release();
    else visit.addEventListener('abort', release);
    return {
      tracks: Object.fromEntries(tracks.map((track) => [track.kind, track])),
      problem: null,
    };
  } catch (error) {
    const isRefusal = error instanceof DOMException && error.name === 'NotAllowedError';
    return { tracks: {}, problem: isRefusal ? 'refused' : 'unavailable' };
  }
}
