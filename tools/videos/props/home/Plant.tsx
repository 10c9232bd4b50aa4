import { At, palette, type Placement, Stroke } from '../../drawing';

const leaves = [
  [-52, 52],
  [-26, 70],
  [0, 82],
  [26, 68],
  [52, 50],
] as const;

export function Plant(at: Placement) {
  return (
    <At {...at}>
      {leaves.map(([lean, length]) => (
        <At key={lean} y={-38} rotate={lean * 0.8}>
          <path
            d={`M0 0Q20 ${-length * 0.7} 0 ${-length}Q-20 ${-length * 0.7} 0 0`}
            fill={lean % 52 ? palette.green : palette.leaf}
          />
        </At>
      ))}
      <Stroke
        d="M-20 -40H20Q28 -16 13 -3H-13Q-28 -16 -20 -40"
        colour={palette.clay}
        fill={palette.clay}
        width={6}
      />
      <Stroke d="M-18 -26H19" colour={palette.cream} width={4} dash="0 9" />
    </At>
  );
}
