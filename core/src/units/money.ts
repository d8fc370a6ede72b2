/** An amount of money in whole Singapore cents. */
export type Cents = number & { readonly unit?: 'cents' };

/** A rate in whole hundredths of a percent: 17.25% is 1725. */
export type BasisPoints = number & { readonly unit?: 'basisPoints' };

export const BASIS_POINTS_PER_UNIT = 10_000;

/**
 * Divides two non-negative integers and rounds half up. The result is exact
 * while `2 × dividend + 3 × divisor` is below 2^53, which the limits on
 * amount, rate and tenure guarantee.
 */
export function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function sumAmounts<Item>(
  items: readonly Item[],
  getAmount: (item: Item) => Cents
): Cents {
  let total = 0;
  for (const item of items) {
    total += getAmount(item);
  }
  return total;
}
