import { errorSchema } from '@lunas/core';
import { AxiosError, isAxiosError } from 'axios';
import { ApiError } from '../ApiError';

/**
 * Maps an axios failure to an `ApiError`, which holds neither the request nor
 * its token. Any other error is returned unchanged.
 */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  if (!error.response) {
    return new ApiError(
      error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'no_connection'
    );
  }
  const body = errorSchema.safeParse(error.response.data);
  if (body.success) {
    return new ApiError(body.data.code, body.data.fields);
  }
  // A proxy's error page or a failed binary download has no readable code.
  const { status } = error.response;
  if (status === 401) {
    return new ApiError('unauthorized');
  }
  return new ApiError(status >= 500 ? 'unavailable' : 'bad_request');
}
