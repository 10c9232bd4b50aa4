import { At, type Placement, Stroke } from '../drawing';

export function Bolt({ colour, ...at }: Placement & { colour: string }) {
  return (
    <At {...at}>
      <Stroke d="M4 -14L-9 3H-1L-4 17L9 -2H1Z" colour={colour} fill={colour} width={2} />
    </At>
  );
}
