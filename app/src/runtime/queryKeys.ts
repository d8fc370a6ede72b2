export const queryKeys = {
  lender: ['lender'],
  profile: ['profile'],
  loans: ['loans'],
  applications: ['applications'],
  appointments: ['appointments'],
  deletionRequest: ['deletionRequest'],
  notificationPermission: ['notificationPermission'],
  walletAvailability: ['walletAvailability'],
  // These are prefixes: an id, a filter or a date follows.
  transaction: ['transaction'],
  transactionList: ['transactionList'],
  slots: ['slots'],
  draftPhoto: ['draftPhoto'],
} as const;
