import type { JSX } from 'react';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

interface ErrorMessageProps {
  message: string | undefined;
}

/** Shows `message`, if there is one, and has the screen reader speak it. */
export function ErrorMessage({
  message,
}: ErrorMessageProps): JSX.Element | null {
  useAnnouncement(message);
  return message ? <Notice tone="danger" message={message} /> : null;
}
