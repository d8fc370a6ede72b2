import { lockApplication } from '../applications/store';
import { runInTransaction } from '../db/transaction';
import type { BackOfficeHandlers, BorrowerHandlers } from '../http/handlers';
import { consumeRateLimit } from '../http/rateLimits';
import { normalizePhoto } from './photo';
import { toDocumentResponse } from './response';
import { deleteDocuments, loadSubmittedImage, saveDocument } from './store';

export const borrowerHandlers = {
  async uploadDocument(context, { params: { id }, body, file, userId }) {
    await consumeRateLimit(context, 'uploadsPerUser', userId);
    const upload = {
      ...body,
      uploadHmac: context.cipher.computeHmac(file),
      image: await normalizePhoto(file),
    };
    const document = await runInTransaction(context, async (tx) =>
      saveDocument(tx, await lockApplication(tx, { id, userId }), upload)
    );
    return toDocumentResponse(document);
  },

  async deleteDocument(context, { params: { id, documentId }, userId }) {
    await runInTransaction(context, async (tx) => {
      const application = await lockApplication(tx, { id, userId });
      await deleteDocuments(tx, application, [documentId]);
    });
    return {};
  },
} satisfies Partial<BorrowerHandlers>;

export const backOfficeHandlers = {
  getDocument: (context, { params }) => loadSubmittedImage(context, params.id),
} satisfies Partial<BackOfficeHandlers>;
