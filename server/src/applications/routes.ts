import { mapPage } from '../db/pagination';
import type { BackOfficeHandlers, BorrowerHandlers } from '../http/handlers';
import { createOnce } from '../http/idempotency';
import { consumeRateLimit } from '../http/rateLimits';
import { toLoanResponse } from '../loans/response';
import { loadLoan } from '../loans/store';
import {
  acceptOffer,
  disburseLoan,
  makeOffer,
  rejectApplication,
} from './decisions';
import { saveDraft, submitDraft } from './drafts';
import { toApplicationResponse, toBackOfficeResponse } from './response';
import { applyActionOnce } from './status';
import { changeApplication, listApplications, loadApplication } from './store';

export const borrowerHandlers = {
  async listApplications(context, { query, userId }) {
    const page = await listApplications(context, query, userId);
    return mapPage(page, toApplicationResponse);
  },

  async getApplication(context, { params: { id }, userId }) {
    return toApplicationResponse(
      await loadApplication(context, { id, userId })
    );
  },

  async saveApplicationDraft(context, { body, userId }) {
    await consumeRateLimit(context, 'draftSavesPerUser', userId);
    return toApplicationResponse(await saveDraft(context, userId, body));
  },

  async submitApplication(context, { params: { id }, userId }) {
    return toApplicationResponse(await submitDraft(context, { id, userId }));
  },

  async acceptOffer(context, { params: { id }, body, userId }) {
    const accepted = await changeApplication(
      context,
      { id, userId },
      (tx, application) => acceptOffer(tx, application, body.offerId)
    );
    return toApplicationResponse(accepted);
  },

  async declineOffer(context, { params: { id }, userId }) {
    const declined = await changeApplication(
      context,
      { id, userId },
      (tx, application) => applyActionOnce(tx, application, 'decline')
    );
    return toApplicationResponse(declined);
  },

  async withdrawApplication(context, { params: { id }, userId }) {
    const withdrawn = await changeApplication(
      context,
      { id, userId },
      (tx, application) => applyActionOnce(tx, application, 'withdraw')
    );
    return toApplicationResponse(withdrawn);
  },
} satisfies Partial<BorrowerHandlers>;

export const backOfficeHandlers = {
  async listApplications(context, { query }) {
    const page = await listApplications(context, query);
    return mapPage(page, (row) => toBackOfficeResponse(context, row));
  },

  async getApplication(context, { params }) {
    const application = await loadApplication(context, params);
    return toBackOfficeResponse(context, application);
  },

  async reviewApplication(context, { params, body }) {
    const reviewed = await changeApplication(
      context,
      params,
      (tx, application) => applyActionOnce(tx, application, 'review', body.note)
    );
    return toBackOfficeResponse(context, reviewed);
  },

  async rejectApplication(context, { params, body }) {
    const rejected = await changeApplication(
      context,
      params,
      (tx, application) => rejectApplication(tx, application, body.note)
    );
    return toBackOfficeResponse(context, rejected);
  },

  async makeOffer(context, { params, body }) {
    const offered = await changeApplication(
      context,
      params,
      (tx, application) => makeOffer(tx, application, body)
    );
    return toBackOfficeResponse(context, offered);
  },

  async disburseLoan(context, input) {
    const loan = await createOnce(context, input, {
      create: (tx, loanId) =>
        disburseLoan(tx, input.params.id, { ...input.body, loanId }),
      load: loadLoan,
    });
    return toLoanResponse(context, loan);
  },
} satisfies Partial<BackOfficeHandlers>;
