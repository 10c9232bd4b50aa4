import { palette } from '../../drawing';
import { act, daughter, Figures, type Pose } from '../../figure';
import { Badge, Guide } from '../../marks';
import { ease, pop } from '../../motion';
import type { Scene } from '../../scene';
import { Room } from '../../sets';
import { collapsed, compressing, overChest } from './blocking';

const sittingBack: Pose = { ...overChest(), hips: [-38, -68, 0], lean: 46, elbows: [-0.6, 1, 0.3] };

export const posture: Scene = {
  id: 'posture',
  seconds: 8,
  still: 7,
  captions: [
    { en: 'Elbows straight, shoulders above your hands', hi: 'कोहनियाँ सीधी, कंधे हाथों के ठीक ऊपर' },
  ],
  draw(t) {
    const patient = collapsed(14);
    const carer = compressing(
      daughter,
      act(t, sittingBack, [2.2, overChest(), 1.6]),
      patient,
      136,
      ease(t, 3, 0.8),
    );
    return (
      <Room zoom={1.5} centre={45}>
        <Figures of={[patient, carer]} />
        <Badge kind="cross" x={-75} y={-140} scale={0.8 * pop(t, 0.5, 2.2)} />
        <Guide
          from={{ x: 0, y: -156 }}
          to={{ x: 0, y: -54 }}
          drawn={ease(t, 4, 1.2)}
          colour={palette.white}
        />
        <Badge kind="tick" x={-75} y={-140} scale={0.8 * pop(t, 5.2)} />
      </Room>
    );
  },
};
