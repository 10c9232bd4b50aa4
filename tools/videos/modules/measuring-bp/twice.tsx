import { palette } from '../../drawing';
import { Figures, place } from '../../figure';
import { Timer } from '../../marks';
import { pop, steady } from '../../motion';
import { Cuff } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';
import { armOnTable, bareArmed, BpCorner, monitorSocket, seat, seatedWell } from './BpCorner';
import { measurement } from './measurement';
import { Reading } from './Reading';

export const twice: Scene = {
  id: 'twice',
  seconds: 12,
  still: 11.5,
  captions: [
    { en: 'Keep still. No talking', hi: 'नापते समय न हिलें, न बोलें' },
    { from: 4, en: 'Take two readings, one minute apart', hi: 'एक मिनट के अंतर से दो बार नापें' },
  ],
  draw(t) {
    const { slack, display } =
      t < 7.4 ? measurement(t - 0.6, 128, 82) : measurement(t - 7.4, 126, 80);
    const patient = place(bareArmed, seatedWell, { ...seat, right: armOnTable() });
    return (
      <Room zoom={1.25} centre={-45}>
        <BpCorner {...display} />
        <Figures of={[patient]} />
        <Cuff arm={patient.rightArm} monitor={monitorSocket} slack={slack} />
        <Reading x={-235} y={-250} value="128/82" colour={palette.green} scale={pop(t, 3.2)} />
        <Timer
          x={-235}
          y={-156}
          minutes={1}
          gone={steady(t, 4.5, 2.8)}
          scale={0.85 * pop(t, 4.1)}
        />
        <Reading x={-235} y={-72} value="126/80" colour={palette.green} scale={pop(t, 10)} />
      </Room>
    );
  },
};
