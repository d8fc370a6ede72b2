import type { LoanType } from '../terms/types';

export const DOCUMENT_KINDS = [
  'id_front',
  'id_back',
  'payslip',
  'business_reg',
  'work_pass',
  'other',
] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** The size that the app compresses each photo to. */
export const MAX_PHOTO_BYTES = 1_500_000;

export function listRequiredDocuments(loanType: LoanType): DocumentKind[] {
  return loanType === 'foreigner'
    ? ['id_front', 'id_back', 'work_pass']
    : ['id_front', 'id_back'];
}

export function listOptionalDocuments(loanType: LoanType): DocumentKind[] {
  return [loanType === 'business' ? 'business_reg' : 'payslip', 'other'];
}

export function listMissingDocuments(
  loanType: LoanType,
  providedKinds: readonly DocumentKind[]
): DocumentKind[] {
  return listRequiredDocuments(loanType).filter(
    (kind) => !providedKinds.includes(kind)
  );
}
