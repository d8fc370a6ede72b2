import * as applications from './applications/routes';
import * as appointments from './appointments/routes';
import * as auth from './auth/routes';
import * as deletion from './deletion/routes';
import * as documents from './documents/routes';
import * as health from './health/routes';
import type {
  BackOfficeHandlers,
  BorrowerHandlers,
  PublicHandlers,
} from './http/handlers';
import * as lender from './lender/routes';
import * as loans from './loans/routes';
import * as payments from './payments/routes';
import * as statements from './statements/routes';
import * as transactions from './transactions/routes';
import * as users from './users/routes';

// A route of the contract that has no handler here is a type error.

export const publicHandlers: PublicHandlers = {
  ...auth.publicHandlers,
  ...health.publicHandlers,
  ...lender.publicHandlers,
};

export const borrowerHandlers: BorrowerHandlers = {
  ...applications.borrowerHandlers,
  ...appointments.borrowerHandlers,
  ...deletion.borrowerHandlers,
  ...documents.borrowerHandlers,
  ...loans.borrowerHandlers,
  ...payments.borrowerHandlers,
  ...statements.borrowerHandlers,
  ...transactions.borrowerHandlers,
  ...users.borrowerHandlers,
};

export const backOfficeHandlers: BackOfficeHandlers = {
  ...applications.backOfficeHandlers,
  ...appointments.backOfficeHandlers,
  ...deletion.backOfficeHandlers,
  ...documents.backOfficeHandlers,
  ...loans.backOfficeHandlers,
  ...payments.backOfficeHandlers,
  ...transactions.backOfficeHandlers,
  ...users.backOfficeHandlers,
};
