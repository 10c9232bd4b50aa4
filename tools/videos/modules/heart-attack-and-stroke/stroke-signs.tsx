import { At, palette } from '../../drawing';
import { act, Figures, type Gesture, mother, place, standing, talking } from '../../figure';
import { Arrow, Guide, Speech } from '../../marks';
import { ease, mix, pop } from '../../motion';
import type { Scene } from '../../scene';
import { Backdrop } from '../../sets';

const armsRaised: Gesture = {
  leftHand: [56, -4, -118],
  rightHand: [56, -4, 118],
  elbows: [0, 1, 0],
  smile: 1,
};

export const strokeSigns: Scene = {
  id: 'stroke-signs',
  seconds: 12,
  still: 10.5,
  captions: [
    { en: 'Stroke: one side of the face droops', hi: 'स्ट्रोक: मुँह एक तरफ़ टेढ़ा हो जाए' },
    { from: 4, en: 'Or one arm drifts down', hi: 'या एक बाँह अपने आप नीचे गिरे' },
    { from: 8, en: 'Or the speech is slurred', hi: 'या ज़बान लड़खड़ाए' },
  ],
  draw(t) {
    const pose = act(
      t,
      { ...standing, smile: 1 },
      [1, { droop: 1, worry: 0.8 }, 1.6],
      [3.9, armsRaised, 1],
      [5.4, { leftHand: [30, 88, -86] }, 2.4],
    );
    const patient = place(mother, { ...pose, ...talking(t, 8.2, 10.3) }, { facing: 90 });
    const pulledBack = ease(t, 3.4, 1);
    return (
      <Backdrop>
        <At y={mix(1010, 240, pulledBack)} scale={mix(4, 1.78, pulledBack)}>
          <Figures of={[patient]} />
          <Arrow x={42} y={-268} rotate={90} colour={palette.red} scale={0.42 * pop(t, 1.8)} />
          <Guide
            from={{ x: 46, y: -246 }}
            to={{ x: 136, y: -246 }}
            drawn={ease(t, 5.8)}
            colour={palette.steel}
            width={2.5}
          />
          <Arrow
            x={128}
            y={-186}
            rotate={100}
            length={60}
            colour={palette.red}
            scale={0.7 * pop(t, 6.4)}
          />
        </At>
        <Speech kind="slurred" x={-74} y={-262} flip scale={1.25 * pop(t, 8.2)} />
      </Backdrop>
    );
  },
};
