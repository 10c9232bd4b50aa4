/** Before the last three digits, and before each pair that precedes them. */
const GROUP_BOUNDARY = /\B(?=(\d\d)*\d{3}$)/g;

/**
 * Indian digit grouping with up to two decimals, in the Latin digits that devices and prescriptions
 * show. The first `Intl.NumberFormat` would delay startup by about 100 ms on a slow CPU.
 */
export function formatNumber(value: number) {
  const rounded = String(Number(value.toFixed(2)));
  return rounded.replace(/\d+/, (integerPart) => integerPart.replace(GROUP_BOUNDARY, ','));
}
