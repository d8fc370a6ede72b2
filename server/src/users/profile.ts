import type { Profile, ProfileInput } from '@lunas/core';
import type { Context } from '../context';
import type { UserRow } from '../db/schema';

const EMPTY_PROFILE: Record<keyof ProfileInput, null> = {
  fullName: null,
  idType: null,
  idNumber: null,
  dob: null,
  phone: null,
  address: null,
  employment: null,
  monthlyIncome: null,
};

export function decryptProfile({ cipher }: Context, user: UserRow): Profile {
  const account = {
    uid: user.id,
    email: user.email ?? '',
    createdAt: user.createdAt,
  };
  if (!user.encryptedProfile) {
    return { ...account, ...EMPTY_PROFILE, complete: false };
  }
  const details = cipher.decryptJson<ProfileInput>(user.encryptedProfile);
  return { ...account, ...details, complete: true };
}

export function decryptContact(
  context: Context,
  user: UserRow
): Pick<Profile, 'uid' | 'email' | 'fullName' | 'phone'> {
  const { uid, email, fullName, phone } = decryptProfile(context, user);
  return { uid, email, fullName, phone };
}
