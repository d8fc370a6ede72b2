import type { PublicHandlers } from '../http/handlers';

export const publicHandlers = {
  getLender: async ({ lender }) => lender,
} satisfies Partial<PublicHandlers>;
