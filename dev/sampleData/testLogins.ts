export const ESTABLISHED_EMAIL = 'borrower@example.com';
export const ARREARS_EMAIL = 'behind@example.com';

export const TEST_LOGINS = [
  {
    email: ESTABLISHED_EMAIL,
    description:
      'Five loans (healthy, overdue, 30 days old, agreed at 48%, settled), an open offer and a visit',
  },
  {
    email: ARREARS_EMAIL,
    description: 'Three instalments behind on a 120-month S$200,000 loan',
  },
  {
    email: 'new@example.com',
    description: 'No profile and no loans; any other address works too',
  },
];
