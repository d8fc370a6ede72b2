import { ERROR_STATUSES } from '@lunas/core';
import type { NextFunction, Request, Response } from 'express';
import { ApiError } from '../errors';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express throws this for malformed percent-encoding in a path parameter.
  if (error instanceof URIError) {
    return new ApiError('bad_request', 'The path is malformed');
  }
  return new ApiError('internal_error', 'The request failed on the server');
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction
): void {
  const { code, message, details } = toApiError(error);
  if (code === 'internal_error') {
    request.log.error({ error }, 'Unhandled error');
  }
  if (code === 'unauthorized') {
    response.set('WWW-Authenticate', 'Bearer');
  }
  if (details.retryAfterSeconds) {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  response
    .status(ERROR_STATUSES[code])
    .json({ code, message, fields: details.fields });
}
