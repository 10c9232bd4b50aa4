import type { Admission } from '@dilasa/core/video';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { TurnedAway } from '../TurnedAway';
import { createCall } from './call';
import type { Capture } from './devices';
import { Outside } from './Outside';
import { Stage } from './Stage';

interface CallRoomProps {
  admission: Admission;
  capture: Capture;
  onExit?: () => void;
}

export function CallRoom({ admission, capture, onExit }: CallRoomProps) {
  const [call] = useState(() => createCall(admission, capture));
  const absence = useStore(call.store, (state) => state.absence);

  useEffect(() => {
    void call.join();
    return call.leave;
  }, [call]);

  if (!absence) return <Stage call={call} />;
  if (absence.cause === 'turned_away') return <TurnedAway code={absence.code} onExit={onExit} />;
  return (
    <Outside
      call={call}
      problem={absence.cause === 'left' ? null : absence.problem}
      onExit={onExit}
    />
  );
}
