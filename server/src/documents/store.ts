import type { DocumentKind } from '@lunas/core';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { StoredApplication } from '../applications/store';
import { getTimestamp, type Context, type TxContext } from '../context';
import { applications, documents, type DocumentMetadata } from '../db/schema';
import { ApiError, assertFound } from '../errors';

const MAX_DOCUMENTS_PER_APPLICATION = 12;

interface Upload {
  id?: string;
  kind: DocumentKind;
  uploadHmac: string;
  image: Buffer;
}

export async function deleteDocuments(
  tx: TxContext,
  application: StoredApplication,
  documentIds: string[]
): Promise<void> {
  if (application.status !== 'draft') {
    throw new ApiError(
      'invalid_state',
      'Documents cannot change after submission'
    );
  }
  await tx.db
    .delete(documents)
    .where(
      and(
        eq(documents.applicationId, application.id),
        inArray(documents.id, documentIds)
      )
    );
}

/**
 * Adds a photo to a locked draft. It replaces a document that has the same id,
 * or the same kind and bytes, so a repeated upload makes no duplicate.
 */
export async function saveDocument(
  tx: TxContext,
  application: StoredApplication,
  { id: requestedId, kind, uploadHmac, image }: Upload
): Promise<DocumentMetadata> {
  const duplicate = application.documents.find(
    (document) => document.kind === kind && document.uploadHmac === uploadHmac
  );
  const id = requestedId ?? duplicate?.id ?? randomUUID();
  if (duplicate?.id === id) {
    return duplicate;
  }

  const replacedIds = application.documents
    .filter((document) => document === duplicate || document.id === id)
    .map((document) => document.id);
  await deleteDocuments(tx, application, replacedIds);
  const remainingCount = application.documents.length - replacedIds.length;
  if (remainingCount >= MAX_DOCUMENTS_PER_APPLICATION) {
    throw new ApiError(
      'limit_reached',
      `An application holds at most ${MAX_DOCUMENTS_PER_APPLICATION} documents`
    );
  }

  const metadata: DocumentMetadata = {
    id,
    applicationId: application.id,
    kind,
    uploadHmac,
    sizeBytes: image.length,
    uploadedAt: getTimestamp(tx),
  };
  const { rowCount } = await tx.db
    .insert(documents)
    .values({ ...metadata, encryptedImage: tx.cipher.encrypt(image) })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new ApiError(
      'invalid_state',
      'id belongs to a document of another application'
    );
  }
  return metadata;
}

/** Returns the JPEG of a document whose application has been submitted. */
export async function loadSubmittedImage(
  { db, cipher }: Context,
  id: string
): Promise<Buffer> {
  const [document] = await db
    .select({ encryptedImage: documents.encryptedImage })
    .from(documents)
    .innerJoin(applications, eq(applications.id, documents.applicationId))
    .where(and(eq(documents.id, id), ne(applications.status, 'draft')));
  assertFound(document, 'Document');
  return cipher.decrypt(document.encryptedImage);
}
