import { ApiError } from '@lunas/app';
import type { Lender } from '@lunas/core';

export const UID = 'borrower';

export const LENDER: Lender = {
  name: 'Example Credit Pte. Ltd.',
  licence: '000/2027',
  uen: '202600000A',
  address: '1 Example Street',
  phone: '+65 6000 0000',
  bankName: 'Example Bank',
  bankAccount: '000-000000-0',
  paymentMethods: ['wallet', 'bank_transfer'],
};

let lastId = 0;

export function createId(): string {
  lastId += 1;
  return String(lastId);
}

export function findById<Item extends { id: string }>(
  items: Item[],
  id: string
): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) {
    throw new ApiError('not_found');
  }
  return item;
}

/** Copies `value`, as the wire would, so that the app never shares an object with the stand-in. */
export async function copyResponse<Value>(value: Value): Promise<Value> {
  return JSON.parse(JSON.stringify(value));
}
