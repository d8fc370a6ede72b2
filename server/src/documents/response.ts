import {
  backOfficeRoutes,
  buildRoutePath,
  type ApplicationDocument,
} from '@lunas/core';
import type { DocumentMetadata } from '../db/schema';

export function toDocumentResponse({
  id,
  kind,
  sizeBytes,
  uploadedAt,
}: DocumentMetadata): ApplicationDocument {
  const storagePath = buildRoutePath(backOfficeRoutes.getDocument, { id });
  return { id, kind, storagePath, sizeBytes, uploadedAt };
}
