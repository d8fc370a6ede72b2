import type { JSX, ReactNode } from 'react';
import { Columns } from './Columns';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
  label: string;
  /** Follows the label, as in "Tenure · 3–60". */
  limits?: string;
  /** Shown beside the control, in place of the label above it. */
  inlineLabel?: ReactNode;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  limits,
  inlineLabel,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): JSX.Element {
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <Stack gap="xs">
      {inlineLabel ? (
        <Columns>
          {inlineLabel}
          {children}
        </Columns>
      ) : (
        <>
          <Text variant="small" color="muted">
            {limits ? `${label} · ${limits}` : label}
          </Text>
          {children}
        </>
      )}
      {message ? (
        <Text variant="small" color={error ? 'danger' : 'muted'}>
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}
