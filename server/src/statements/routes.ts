import { ApiError } from '../errors';
import type { BorrowerHandlers } from '../http/handlers';
import { loadLoan } from '../loans/store';
import { loadTransaction } from '../transactions/store';
import { decryptProfile } from '../users/profile';
import { loadUser } from '../users/store';
import { buildReceipt } from './receipt';
import { renderReceipt } from './receiptPdf';
import { renderStatement } from './statementPdf';

export const borrowerHandlers = {
  async getStatement(context, { params: { id }, userId }) {
    const loan = await loadLoan(context, { id, userId });
    const profile = decryptProfile(context, await loadUser(context, userId));
    return renderStatement(context.lender, profile, loan);
  },

  async getReceipt(context, { params: { id }, userId }) {
    const { loanId } = await loadTransaction(context, { id, userId });
    const loan = await loadLoan(context, { id: loanId, userId });
    const payment = loan.transactions.find((row) => row.id === id);
    if (payment?.type !== 'payment' || payment.status !== 'succeeded') {
      throw new ApiError(
        'invalid_state',
        'Only a payment that succeeded has a receipt'
      );
    }
    const profile = decryptProfile(context, await loadUser(context, userId));
    return renderReceipt(context.lender, profile, buildReceipt(loan, payment));
  },
} satisfies Partial<BorrowerHandlers>;
