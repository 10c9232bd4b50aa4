import { At, palette } from '../../drawing';
import { daughter, Figures } from '../../figure';
import { Arrow } from '../../marks';
import { beats, compression, during, mix } from '../../motion';
import type { Scene } from '../../scene';
import { Room } from '../../sets';
import { collapsed, compressing, overChest } from './blocking';
import { Pace } from './Pace';

export const push: Scene = {
  id: 'push',
  seconds: beats(38),
  still: beats(4),
  beat: true,
  captions: [
    { en: 'Push 5 to 6 cm deep, with the beat', hi: 'ताल के साथ 5 से 6 सेमी गहरा दबाएँ' },
    {
      from: beats(14),
      en: 'Let the chest rise fully after each push',
      hi: 'हर बार छाती को पूरा ऊपर आने दें',
    },
    {
      from: beats(26),
      en: 'Hard and fast: 100 to 120 a minute',
      hi: 'ज़ोर से और तेज़: एक मिनट में 100 से 120 बार',
    },
  ],
  draw(t) {
    const pressed = compression(t);
    const patient = collapsed(0, pressed);
    const rising = during(t, beats(14), beats(26), 0.4);
    return (
      <Room zoom={1.5} centre={50}>
        <Figures of={[patient, compressing(daughter, overChest(pressed), patient, 80)]} />
        <At x={64} y={-104 + 11 * pressed} rotate={mix(90, -90, rising)}>
          <Arrow x={22} colour={palette.red} />
        </At>
        <Pace x={175} y={-165} pressed={pressed} />
      </Room>
    );
  },
};
