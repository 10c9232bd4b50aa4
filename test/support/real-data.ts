import { readFileSync } from 'node:fs';

/** The rows of a file in test/data, each keyed by the header's names. */
export function realData(name: string): Record<string, string>[] {
  const [header, ...rows] = readFileSync(new URL(`../data/${name}.csv`, import.meta.url), 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((cells) => Object.fromEntries(header.map((key, index) => [key, cells[index]])));
}
