/** A repeatable stream of numbers, so that every dev database holds the same history. */
export function seededRandom(seed: string) {
  const MODULUS = 2 ** 31 - 1;
  let state = [...seed].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % MODULUS, 7);
  const next = () => (state = (state * 48271) % MODULUS) / MODULUS;
  return {
    chance: (probability: number) => next() < probability,
    /** Bell-shaped, and never further than `reach` from the centre. */
    around: (centre: number, reach: number) => centre + (next() + next() - 1) * reach,
  };
}

export type Random = ReturnType<typeof seededRandom>;
