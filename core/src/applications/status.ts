export const APPLICATION_STATUSES = [
  'draft',
  'submitted',
  'under_review',
  'offered',
  'accepted',
  'declined_by_user',
  'rejected',
  'disbursed',
  'withdrawn',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

interface Transition {
  from: readonly ApplicationStatus[];
  to: ApplicationStatus;
}

/** Every allowed status change, for the borrower and the back office alike. */
const TRANSITIONS = {
  submit: { from: ['draft'], to: 'submitted' },
  withdraw: { from: ['submitted', 'under_review'], to: 'withdrawn' },
  accept: { from: ['offered'], to: 'accepted' },
  decline: { from: ['offered'], to: 'declined_by_user' },
  review: { from: ['submitted'], to: 'under_review' },
  offer: { from: ['submitted', 'under_review', 'offered'], to: 'offered' },
  // An accepted application can still fail the ID check at the signing visit.
  reject: {
    from: ['submitted', 'under_review', 'offered', 'accepted'],
    to: 'rejected',
  },
  disburse: { from: ['accepted'], to: 'disbursed' },
} satisfies Record<string, Transition>;

export type ApplicationAction = keyof typeof TRANSITIONS;

/** Returns the status after `action`, or undefined if `status` forbids it. */
export function getNextStatus(
  status: ApplicationStatus,
  action: ApplicationAction
): ApplicationStatus | undefined {
  const transition: Transition = TRANSITIONS[action];
  return transition.from.includes(status) ? transition.to : undefined;
}

export function isActionAllowed(
  status: ApplicationStatus,
  action: ApplicationAction
): boolean {
  return getNextStatus(status, action) !== undefined;
}
