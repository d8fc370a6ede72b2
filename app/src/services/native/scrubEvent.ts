import type { ErrorEvent, Exception } from '@sentry/react-native';

const REDACTED = '[redacted]';

const DATA_PATTERNS = [
  // JSON or a quoted value, to the end of the message.
  /[[{"].*/gs,
  // Tokens and base64.
  /\S{40,}/g,
  // ID numbers, amounts, dates, codes, e-mail addresses, paths and URIs.
  /\S*[\d@/]\S*/g,
];

function redactMessage(message: string): string {
  return DATA_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, REDACTED),
    message
  );
}

function scrubException({
  type,
  value,
  mechanism,
  stacktrace,
}: Exception): Exception {
  return { type, value: value && redactMessage(value), mechanism, stacktrace };
}

/**
 * Keeps what failed, where in the code, and on which build and phone model.
 * This is an allowlist, so a field that a later SDK adds is not sent.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(scrubException) },
    contexts: {
      os: event.contexts?.os,
      device: { model: event.contexts?.device?.model },
      react_native_context: event.contexts?.react_native_context,
    },
  };
}
