import {
  listOptionalDocuments,
  listRequiredDocuments,
  type Application,
  type DocumentKind,
} from '@lunas/core';
import type { Runtime } from '../../../runtime';
import type { Draft } from '../../../stores/draftStore';
import type { LoanRequest } from '../../calculator';

interface DraftPhoto {
  id: string;
  kind: DocumentKind;
}

export interface UploadProgress {
  number: number;
  count: number;
  /** Of all the photos together. */
  percent: number;
}

/** Leaves out photos that were taken for another loan type. */
export function listDraftPhotos({
  values,
  photoIds,
}: Omit<Draft, 'id'>): DraftPhoto[] {
  return [
    ...listRequiredDocuments(values.loanType),
    ...listOptionalDocuments(values.loanType),
  ].flatMap((kind) => {
    const id = photoIds[kind];
    return id ? { id, kind } : [];
  });
}

/** Makes the server's draft match the phone's, then submits it. Safe to repeat after any failure. */
export async function submitDraft(
  { services: { api, draftFiles }, draftStore }: Runtime,
  draft: Draft,
  request: LoanRequest,
  onProgress: (progress: UploadProgress) => void
): Promise<Application> {
  const application = await api.saveApplicationDraft({
    ...request,
    id: draft.id,
    purpose: draft.values.purpose,
  });
  if (application.status !== 'draft') {
    return application;
  }

  const photos = listDraftPhotos(draft);
  const uploadedIds = application.documents.map(({ id }) => id);
  for (const uploadedId of uploadedIds.filter(
    (id) => !photos.some((photo) => photo.id === id)
  )) {
    await api.deleteDocument(draft.id, uploadedId);
  }

  for (const [index, photo] of photos.entries()) {
    if (uploadedIds.includes(photo.id)) {
      continue;
    }
    const file = await draftFiles.getUploadFile(photo.id);
    if (!file) {
      // Taking it off the draft makes the form ask for it again.
      await draftStore.getState().setPhoto(photo.kind, undefined);
      throw new Error(`Draft photo file is missing for kind=${photo.kind}`);
    }
    const reportProgress = (fraction: number): void =>
      onProgress({
        number: index + 1,
        count: photos.length,
        percent: Math.floor((100 * (index + fraction)) / photos.length),
      });
    reportProgress(0);
    await api.uploadDocument(draft.id, {
      ...photo,
      file,
      onProgress: reportProgress,
    });
  }
  return api.submitApplication(draft.id);
}
