import type { Application, Offer } from '@lunas/core';

/** Returns the offer, unless it has been declined or the application rejected. */
export function getValidOffer({ status, offer }: Application): Offer | null {
  return status === 'rejected' || status === 'declined_by_user' ? null : offer;
}
