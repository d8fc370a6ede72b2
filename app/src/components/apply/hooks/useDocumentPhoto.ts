import type { DocumentKind } from '@lunas/core';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import { queryKeys, useServices } from '../../../runtime';
import type { PhotoSource } from '../../../services/Photos';
import { compressPhoto } from '../utils/compressPhoto';
import { useDraft } from './useDraft';

type PhotoProblem = `${PhotoSource}_${'denied' | 'unavailable'}` | 'unreadable';

interface DocumentPhoto {
  uri: string | null | undefined;
  /** The source that a photo is being taken from now. */
  busySource: PhotoSource | undefined;
  problem: PhotoProblem | undefined;
  addPhoto: (source: PhotoSource) => void;
  removePhoto: () => void;
}

export function useDocumentPhoto(kind: DocumentKind): DocumentPhoto {
  const { photos, draftFiles } = useServices();
  const { draft, setPhoto } = useDraft();
  const photoId = draft?.photoIds[kind];
  const uriQuery = useQuery({
    queryKey: [...queryKeys.draftPhoto, photoId],
    queryFn: photoId ? () => draftFiles.getPhotoUri(photoId) : skipToken,
    staleTime: 'static',
  });

  async function capturePhoto(
    source: PhotoSource
  ): Promise<PhotoProblem | undefined> {
    const result = await photos.pickPhoto(source);
    if (result.status !== 'picked') {
      return result.status === 'cancelled'
        ? undefined
        : `${source}_${result.status}`;
    }
    try {
      const newPhotoId = uuid.v4();
      await draftFiles.importPhoto(
        newPhotoId,
        (await compressPhoto(photos, result.uri)).uri
      );
      await setPhoto(kind, newPhotoId);
      return undefined;
    } finally {
      await photos.deleteTemporaryPhoto(result.uri);
    }
  }

  const capture = useMutation({ mutationFn: capturePhoto });
  return {
    uri: uriQuery.data,
    busySource: capture.isPending ? capture.variables : undefined,
    problem: capture.isError ? 'unreadable' : capture.data,
    addPhoto: capture.mutate,
    removePhoto: () => setPhoto(kind, undefined),
  };
}
