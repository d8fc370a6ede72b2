import type { JSX } from 'react';
import { ApiError, type ApiErrorCode } from '../../services/ApiError';
import { describeError } from '../../utils';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

export type ErrorMessages = Partial<Record<ApiErrorCode, string>>;

interface ErrorNoticeProps {
  error: Error | null | undefined;
  /** Replaces the general message for these codes. */
  messages?: ErrorMessages;
}

export function ErrorNotice({
  error,
  messages,
}: ErrorNoticeProps): JSX.Element | null {
  const specificMessage =
    error instanceof ApiError ? messages?.[error.code] : undefined;
  const message = error ? (specificMessage ?? describeError(error)) : undefined;
  useAnnouncement(message);
  return message ? <Notice tone="danger" message={message} /> : null;
}
