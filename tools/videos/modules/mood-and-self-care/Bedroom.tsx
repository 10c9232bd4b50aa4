import { At, palette, Stroke } from '../../drawing';
import { daughter, Figures, lying, place, type Pose } from '../../figure';
import { ease, mix, swing } from '../../motion';
import { Moon, Table, Window } from '../../props';
import { Room } from '../../sets';

const COT_HEIGHT = 66;

/** The caregiver asleep on a cot, as the moon rises. */
export function Bedroom({ t }: { t: number }) {
  const breath = 4 * swing(t, 3);
  const asleep: Pose = {
    ...lying,
    eyes: 0,
    smile: 0.8,
    look: 45,
    nod: 12,
    rightHand: [0, 104, 34],
    leftHand: [0, 104, -34],
  };
  return (
    <Room zoom={1.3}>
      <Window x={120} y={-204} sky={palette.indigo}>
        <Moon x={10} y={mix(40, -8, ease(t, 0, 3))} />
      </Window>
      <Table height={COT_HEIGHT} length={380} width={90} />
      <Stroke d="M-176 -72H176" colour={palette.white} width={16} />
      <Stroke d="M-164 -86H-120" colour={palette.marigold} width={26} />
      <At y={-COT_HEIGHT - 14}>
        <Figures of={[place({ ...daughter, shoes: undefined }, asleep)]} />
      </At>
      <Stroke
        d={`M-72 -70V${-128 - breath}Q20 ${-134 - breath} 100 -116Q150 -126 168 -122L176 -70Z`}
        colour={palette.teal}
        fill={palette.teal}
        width={12}
      />
      <Stroke d={`M-70 -70V${-128 - breath}`} colour={palette.aqua} width={16} />
      <Stroke d="M-36 -108H160M-24 -86H164" colour={palette.aqua} width={6} dash="0 24" />
    </Room>
  );
}
