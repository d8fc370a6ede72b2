import { validateProfile } from '@lunas/core';
import { getToday } from '../context';
import { runInTransaction } from '../db/transaction';
import { assertNoFieldErrors } from '../errors';
import type { BackOfficeHandlers, BorrowerHandlers } from '../http/handlers';
import { decryptContact, decryptProfile } from './profile';
import { loadUser, lockUser, updateUser } from './store';

export const borrowerHandlers = {
  async getProfile(context, { userId }) {
    return decryptProfile(context, await loadUser(context, userId));
  },

  async saveProfile(context, { userId, body }) {
    assertNoFieldErrors(validateProfile(body, getToday(context)));
    const encryptedProfile = context.cipher.encryptJson(body);
    const user = await runInTransaction(context, async (tx) => {
      await lockUser(tx, userId);
      return updateUser(tx, userId, { encryptedProfile });
    });
    return decryptProfile(context, user);
  },
} satisfies Partial<BorrowerHandlers>;

export const backOfficeHandlers = {
  async getBorrower(context, { params }) {
    return decryptContact(context, await loadUser(context, params.id));
  },
} satisfies Partial<BackOfficeHandlers>;
