import type { JSX } from 'react';
import { ApiError, type ApiErrorCode } from '../../services/ApiError';
import { describeError } from '../../utils';
import { ErrorMessage } from './ErrorMessage';

export type ErrorMessages = Partial<Record<ApiErrorCode, string>>;

interface ErrorNoticeProps {
  error: Error | null | undefined;
  /** Replaces the general message for these codes. */
  messages?: ErrorMessages;
}

export function ErrorNotice({
  error,
  messages,
}: ErrorNoticeProps): JSX.Element {
  const specificMessage =
    error instanceof ApiError ? messages?.[error.code] : undefined;
  const message = error ? (specificMessage ?? describeError(error)) : undefined;
  return <ErrorMessage message={message} />;
}
