import { t } from '../locales/i18n';
import { ApiError } from '../services/ApiError';

/** Says what happened and what to do next. Screens handle their own codes first. */
export function describeError(error: unknown): string {
  switch (error instanceof ApiError ? error.code : undefined) {
    case 'no_connection':
      return t('errors.noConnection');
    case 'timeout':
      return t('errors.timeout');
    case 'unavailable':
    case 'internal_error':
      return t('errors.server');
    case 'rate_limited':
      return t('errors.rateLimited');
    case 'limit_reached':
      return t('errors.limitReached');
    case 'invalid_state':
    case 'not_found':
      return t('errors.changed');
    default:
      return t('errors.unexpected');
  }
}
