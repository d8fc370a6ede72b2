import { estimateLoan, type LoanEstimate, type Offer } from '@lunas/core';

export function estimateOffer(offer: Offer): LoanEstimate {
  return estimateLoan({ ...offer, principal: offer.amount });
}
