import {
  act,
  Figures,
  mother,
  place,
  type Pose,
  seated,
  son,
  standing,
  worried,
} from '../../figure';
import { Forbidden } from '../../marks';
import { during } from '../../motion';
import { Chair, Clock, Glass, Tablet } from '../../props';
import type { Scene } from '../../scene';
import { AmbulanceOnCall, phoning, Room } from '../../sets';

const chair = { x: 30, facing: 105 };
const stricken: Pose = { ...seated, droop: 1, worry: 1, sway: -4, leftHand: [6, 112, -42] };

export const strokeAct: Scene = {
  id: 'stroke-act',
  seconds: 10,
  still: 9,
  captions: [
    {
      en: 'Any one sign? Call the ambulance and note the time',
      hi: 'एक भी लक्षण हो तो एम्बुलेंस बुलाएँ और समय नोट करें',
    },
    {
      from: 5.2,
      en: 'In a stroke: no aspirin, food or water',
      hi: 'स्ट्रोक में एस्पिरिन, खाना या पानी न दें',
    },
  ],
  draw(t) {
    const pose = act(t, { ...standing, ...worried }, [2.6, { look: 75 }], [5, { look: 0 }]);
    return (
      <Room>
        <AmbulanceOnCall x={-268} y={-120} since={t - 1.2} scale={1.05} />
        <Clock x={-268} y={-270} minutes={10} scale={1.1 + 0.3 * during(t, 2.9, 5)} />
        <Chair {...chair} />
        <Figures
          of={[
            place(mother, stricken, chair),
            phoning(son, pose, t - 0.4, { x: -105, facing: 62 }),
          ]}
        />
        <Forbidden x={240} y={-272} since={t - 5.4}>
          <Tablet scale={2.6} />
        </Forbidden>
        <Forbidden x={240} y={-122} since={t - 6.6}>
          <Glass scale={2} />
        </Forbidden>
      </Room>
    );
  },
};
