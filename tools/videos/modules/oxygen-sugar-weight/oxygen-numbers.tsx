import { palette } from '../../drawing';
import { Badge } from '../../marks';
import { ease, pop, swing } from '../../motion';
import type { Scene } from '../../scene';
import { AmbulanceOnCall, Backdrop, DoctorOnCall } from '../../sets';
import { Oximeter } from './Oximeter';
import { clipped, RestingHand } from './RestingHand';

const fine = { from: 0, oxygen: 97, colour: palette.green };
const low = { from: 3.2, oxygen: 93, colour: palette.amber };
const critical = { from: 7.6, oxygen: 90, colour: palette.red };

export const oxygenNumbers: Scene = {
  id: 'oxygen-numbers',
  seconds: 13,
  still: 10.4,
  captions: [
    { en: 'Oxygen of 95 or more is fine', hi: 'ऑक्सीजन 95 या ज़्यादा हो तो ठीक है' },
    {
      from: low.from,
      en: '92 to 94 on a recheck? Call the care team',
      hi: 'दोबारा भी 92 से 94? केयर टीम को फ़ोन करें',
    },
    {
      from: critical.from,
      en: 'Under 92 on a recheck, or breathless? Call the ambulance',
      hi: 'दोबारा भी 92 से कम, या साँस फूले? एम्बुलेंस बुलाएँ',
    },
  ],
  draw(t) {
    const { oxygen, colour } = [low, critical].findLast(({ from }) => from <= t) ?? fine;
    return (
      <Backdrop>
        <RestingHand x={-450} y={-50} scale={2.5}>
          <Oximeter {...clipped} oxygen={oxygen} colour={colour} pulse={swing(t, 0.8)} />
        </RestingHand>
        <Badge kind="tick" x={245} y={-200} scale={2.6 * pop(t, 0.6, low.from - 0.3)} />
        <DoctorOnCall
          x={245}
          y={-200}
          since={t - low.from - 0.5}
          scale={1.7 * (1 - ease(t, critical.from - 0.3, 0.3))}
        />
        <AmbulanceOnCall x={245} y={-200} since={t - critical.from - 0.5} scale={1.7} />
      </Backdrop>
    );
  },
};
