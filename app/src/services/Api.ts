import type {
  Application,
  ApplicationDocument,
  ApplicationInput,
  Appointment,
  Booking,
  DaySlots,
  DeletionRequest,
  DocumentKind,
  IsoDate,
  Lender,
  Loan,
  Page,
  PaymentRequest,
  Profile,
  ProfileInput,
  Timestamp,
  Transaction,
  TransactionType,
} from '@lunas/core';
import type { UploadFile } from './DraftFiles';

export interface TransactionFilter {
  loanId?: string;
  type?: TransactionType;
}

interface DocumentUpload {
  id: string;
  kind: DocumentKind;
  file: UploadFile;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The lender's server. Every method rejects with an `ApiError`. */
export interface Api {
  getLender(): Promise<Lender>;

  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<{ isNew: boolean }>;
  /** Forgets the tokens even when the server cannot be reached. */
  signOut(): Promise<void>;
  /** Calls `listener` when the server refuses to renew the session. */
  subscribeToSessionExpiry(listener: () => void): () => void;

  getProfile(): Promise<Profile>;
  saveProfile(input: ProfileInput): Promise<Profile>;

  listApplications(): Promise<Application[]>;
  saveApplicationDraft(input: ApplicationInput): Promise<Application>;
  uploadDocument(
    applicationId: string,
    upload: DocumentUpload
  ): Promise<ApplicationDocument>;
  deleteDocument(applicationId: string, documentId: string): Promise<void>;
  submitApplication(applicationId: string): Promise<Application>;
  acceptOffer(applicationId: string, offerId: string): Promise<Application>;
  declineOffer(applicationId: string): Promise<Application>;
  withdrawApplication(applicationId: string): Promise<Application>;

  listLoans(): Promise<Loan[]>;
  downloadStatement(loanId: string): Promise<Uint8Array>;

  createPayment(
    request: PaymentRequest,
    idempotencyKey: string
  ): Promise<Transaction>;
  listTransactions(
    filter: TransactionFilter,
    cursor?: string
  ): Promise<Page<Transaction>>;
  getTransaction(transactionId: string): Promise<Transaction>;
  cancelTransfer(transactionId: string): Promise<Transaction>;
  downloadReceipt(transactionId: string): Promise<Uint8Array>;

  listSlots(date: IsoDate): Promise<DaySlots>;
  listAppointments(): Promise<Appointment[]>;
  bookAppointment(booking: Booking): Promise<Appointment>;
  rescheduleAppointment(
    appointmentId: string,
    startAt: Timestamp
  ): Promise<Appointment>;
  cancelAppointment(appointmentId: string): Promise<Appointment>;

  getDeletionRequest(): Promise<DeletionRequest | null>;
  requestDeletion(): Promise<DeletionRequest>;
  withdrawDeletion(): Promise<void>;
}
