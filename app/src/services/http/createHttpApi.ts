import {
  MAX_PAGE_SIZE,
  borrowerRoutes as routes,
  publicRoutes,
  type Page,
} from '@lunas/core';
import type { Api } from '../Api';
import type { TokenStore } from '../Services';
import { addSessionInterceptors } from './interceptors';
import { createSession } from './session';
import { createClient, createTransport } from './transport';

interface HttpApiOptions {
  baseUrl: string;
  tokenStore: TokenStore;
}

async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export function createHttpApi({ baseUrl, tokenStore }: HttpApiOptions): Api {
  const sendRequest = createTransport(createClient(baseUrl));
  const session = createSession(sendRequest, tokenStore);
  const authorizedClient = createClient(baseUrl);
  addSessionInterceptors(authorizedClient, session);
  const sendAuthorized = createTransport(authorizedClient);

  return {
    getLender: () => sendRequest(publicRoutes.getLender),

    async requestCode(email) {
      await sendRequest(publicRoutes.requestCode, { body: { email } });
    },
    async verifyCode(email, code) {
      const { isNew, ...tokens } = await sendRequest(publicRoutes.verifyCode, {
        body: { email, code },
      });
      await session.startSession(tokens);
      return { isNew };
    },
    signOut: session.endSession,
    subscribeToSessionExpiry: session.subscribeToExpiry,

    getProfile: () => sendAuthorized(routes.getProfile),
    saveProfile: (body) => sendAuthorized(routes.saveProfile, { body }),

    listApplications: () =>
      fetchAllPages((query) =>
        sendAuthorized(routes.listApplications, { query })
      ),
    saveApplicationDraft: (body) =>
      sendAuthorized(routes.saveApplicationDraft, { body }),
    uploadDocument(applicationId, { id, kind, file, onProgress }) {
      const form = new FormData();
      form.append('id', id);
      form.append('kind', kind);
      form.append('file', file as Blob);
      return sendAuthorized(routes.uploadDocument, {
        params: { id: applicationId },
        upload: { form, onProgress },
      });
    },
    async deleteDocument(id, documentId) {
      await sendAuthorized(routes.deleteDocument, {
        params: { id, documentId },
      });
    },
    submitApplication: (id) =>
      sendAuthorized(routes.submitApplication, { params: { id } }),
    acceptOffer: (id, offerId) =>
      sendAuthorized(routes.acceptOffer, { params: { id }, body: { offerId } }),
    declineOffer: (id) =>
      sendAuthorized(routes.declineOffer, { params: { id } }),
    withdrawApplication: (id) =>
      sendAuthorized(routes.withdrawApplication, { params: { id } }),

    listLoans: () =>
      fetchAllPages((query) => sendAuthorized(routes.listLoans, { query })),
    downloadStatement: (id) =>
      sendAuthorized(routes.getStatement, { params: { id } }),

    createPayment: (body, idempotencyKey) =>
      sendAuthorized(routes.createPayment, { body, idempotencyKey }),
    listTransactions: (filter, cursor) =>
      sendAuthorized(routes.listTransactions, { query: { ...filter, cursor } }),
    getTransaction: (id) =>
      sendAuthorized(routes.getTransaction, { params: { id } }),
    cancelTransfer: (id) =>
      sendAuthorized(routes.cancelTransfer, { params: { id } }),
    downloadReceipt: (id) =>
      sendAuthorized(routes.getReceipt, { params: { id } }),

    listSlots: (date) => sendAuthorized(routes.listSlots, { query: { date } }),
    listAppointments: () =>
      fetchAllPages((query) =>
        sendAuthorized(routes.listAppointments, { query })
      ),
    bookAppointment: (body) => sendAuthorized(routes.bookAppointment, { body }),
    rescheduleAppointment: (id, startAt) =>
      sendAuthorized(routes.changeAppointment, {
        params: { id },
        body: { startAt },
      }),
    cancelAppointment: (id) =>
      sendAuthorized(routes.changeAppointment, {
        params: { id },
        body: { status: 'cancelled' },
      }),

    async getDeletionRequest() {
      return (await sendAuthorized(routes.getDeletionStatus)).request;
    },
    requestDeletion: () => sendAuthorized(routes.requestDeletion),
    async withdrawDeletion() {
      await sendAuthorized(routes.withdrawDeletion);
    },
  };
}
