import type { AccessRow } from './row';

export const nameOf = ({ method, path }: AccessRow['endpoint']) => `${method} ${path}`;

/** Every feature's rows, each with a name for its test. */
export const accessTable = Object.values(
  import.meta.glob<AccessRow[]>('./*.rows.ts', { eager: true, import: 'rows' }),
)
  .flat()
  .map((row) => ({ request: () => ({}), ...row, name: nameOf(row.endpoint) }));
