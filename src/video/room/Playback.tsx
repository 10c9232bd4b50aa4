import { useCallback } from 'react';

interface PlaybackProps {
  track: MediaStreamTrack;
  label?: string;
  className?: string;
}

/** Each track has an element of its own: one that held both would stay silent until a picture came. */
export function Playback({ track, label, className }: PlaybackProps) {
  const attach = useCallback(
    (element: HTMLMediaElement | null) => {
      if (element) element.srcObject = new MediaStream([track]);
    },
    [track],
  );
  if (track.kind === 'audio') return <audio ref={attach} autoPlay />;
  return <video ref={attach} aria-label={label} className={className} autoPlay muted playsInline />;
}
