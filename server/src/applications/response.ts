import type { Application, CompleteProfile } from '@lunas/core';
import type { Context } from '../context';
import { toDocumentResponse } from '../documents/response';
import type { StoredApplication } from './store';

export function toApplicationResponse(
  application: StoredApplication
): Application {
  return {
    ...application,
    uid: application.userId,
    offer: application.offers[0] ?? null,
    documents: application.documents.map(toDocumentResponse),
    loanId: application.loan?.id ?? null,
  };
}

export function toBackOfficeResponse(
  { cipher }: Context,
  application: StoredApplication
): Application & { profile: CompleteProfile } {
  if (!application.encryptedProfile) {
    throw new Error(`Application id=${application.id} has no profile`);
  }
  return {
    ...toApplicationResponse(application),
    profile: cipher.decryptJson(application.encryptedProfile),
  };
}
