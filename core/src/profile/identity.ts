import nric from 'nric';

export const ID_TYPES = ['NRIC', 'FIN', 'PASSPORT'] as const;
export type IdType = (typeof ID_TYPES)[number];

const ID_PATTERNS: Record<IdType, RegExp> = {
  NRIC: /^[ST]\d{7}[A-Z]$/,
  FIN: /^[FGM]\d{7}[A-Z]$/,
  PASSPORT: /^[A-Z0-9]{5,20}$/,
};

export type IdNumberError = 'invalid_id_format' | 'invalid_check_letter';

export function normalizeIdNumber(input: string): string {
  return input.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}

export function validateIdNumber(
  idType: IdType,
  input: string
): IdNumberError | undefined {
  const idNumber = normalizeIdNumber(input);
  if (!ID_PATTERNS[idType].test(idNumber)) {
    return 'invalid_id_format';
  }
  return idType === 'PASSPORT' || nric.validate(idNumber)
    ? undefined
    : 'invalid_check_letter';
}

/** `S1234567D` → `•••••567D` */
export function maskIdNumber(idNumber: string): string {
  return `•••••${idNumber.slice(-4)}`;
}
