import type { BasisPoints } from '../units/money';

export const RATE_CAP: BasisPoints = 36_00;

/** Returns the applied rate: the lesser of `agreedRate` and the cap. */
export function applyRateCap(agreedRate: BasisPoints): BasisPoints {
  return Math.min(agreedRate, RATE_CAP);
}

export function exceedsRateCap(agreedRate: BasisPoints): boolean {
  return agreedRate > RATE_CAP;
}

interface Rates {
  annualRate: BasisPoints;
  agreedRate: BasisPoints;
}

/**
 * Caps `annualRate` on terms that came from elsewhere, and keeps the higher
 * figure as `agreedRate`. Terms that already obey the cap keep their values.
 */
export function enforceRateCap<Terms extends Rates>(terms: Terms): Terms {
  return {
    ...terms,
    annualRate: applyRateCap(terms.annualRate),
    agreedRate: Math.max(terms.agreedRate, terms.annualRate),
  };
}
