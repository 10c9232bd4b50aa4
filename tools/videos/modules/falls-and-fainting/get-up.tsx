import {
  act,
  father,
  Figures,
  type Gesture,
  happy,
  place,
  type Reach,
  seatBehind,
  shifted,
  sittingDown,
} from '../../figure';
import { between, during, ease, mix, sin, steady } from '../../motion';
import { Chair, Window } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';
import {
  allFours,
  atTheChair,
  fallen,
  footFlat,
  footLifted,
  kneesBent,
  proppedUp,
  pushedUp,
  sideLying,
} from './rising';

/** Where he ends up standing, with his back to the chair. */
const upright = { x: 90, facing: 166 };
const KNEES_TO_FEET = 78;
const CRAWL = 110;

export const getUp: Scene = {
  id: 'get-up',
  seconds: 22.5,
  still: 11.8,
  captions: [
    { en: 'Not hurt? First roll onto one side', hi: 'चोट नहीं है? पहले करवट लें' },
    {
      from: 4,
      en: 'Get on hands and knees. Crawl to a firm chair',
      hi: 'हाथों और घुटनों के बल मज़बूत कुर्सी तक जाएँ',
    },
    { from: 9.4, en: 'Hands on the seat, one foot flat', hi: 'हाथ कुर्सी पर, एक पैर ज़मीन पर जमाएँ' },
    { from: 13, en: 'Rise slowly, turn and sit', hi: 'धीरे से उठें, मुड़ें और बैठ जाएँ' },
    {
      from: 18,
      en: 'After a bypass, no pushing on the arms. Call for help instead',
      hi: 'बाईपास हुआ हो तो हाथों पर ज़ोर न दें। मदद बुलाएँ',
    },
  ],
  draw(t) {
    const x = upright.x - CRAWL * (1 - steady(t, 6.4, 2.6));
    const step = 16 * sin(720 * steady(t, 6.4, 2.6));
    const crawling: Gesture = {
      ...allFours,
      leftFoot: [-68 + step, -10, -19],
      rightFoot: [-68 - step, -10, 19],
    };
    const rising = act(
      t,
      fallen,
      [0.8, kneesBent],
      [1.8, sideLying, 1.5],
      [4, proppedUp, 1.2],
      [5, crawling, 1.2],
      [9.2, atTheChair, 1],
      [10.5, footLifted, 0.7],
      [10.9, footFlat],
      [13, pushedUp, 1.5],
    );
    const pose = act(
      t,
      shifted(rising, -KNEES_TO_FEET),
      [14.5, sittingDown(t - 16.4), 1.1],
      [17.8, happy],
    );

    const chair = seatBehind(upright);
    const hand = (side: number): Reach => ({
      to: between(
        [x + 12 + side * step, -8, side * 26 + 12],
        [chair.x - 22, -79, side * 24],
        ease(t, 9.2 + side * 0.15, 0.7),
      ),
      by: during(t, 4, 14.4, 1),
      angle: 0,
    });
    const facing = mix(8, upright.facing, ease(t, 15.5, 1));
    return (
      <Room zoom={mix(1.32, 1.06, ease(t, 12.8, 1.6))} centre={mix(-105, 50, ease(t, 6.2, 3))}>
        <Window x={-140} y={-200} scale={0.85} />

        <Chair {...chair} />
        <Figures of={[place(father, pose, { x, facing, left: hand(-1), right: hand(1) })]} />
      </Room>
    );
  },
};
