import { ApiError } from '../errors';
import type { PublicHandlers } from '../http/handlers';

export const publicHandlers = {
  async getHealth({ pool, logger }) {
    try {
      await pool.query('select 1');
    } catch (error) {
      logger.warn({ error }, 'Health check failed');
      throw new ApiError('unavailable', 'The database is unavailable');
    }
    return { status: 'ok' as const };
  },
} satisfies Partial<PublicHandlers>;
