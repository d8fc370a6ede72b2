import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from '../Services';
import { scrubEvent } from './scrubEvent';

/** Also reports unhandled errors from now on. Sends nothing without a `dsn`. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  init({
    dsn,
    beforeSend: scrubEvent,
    // Native crash reports bypass `beforeSend`, so record nothing for them to
    // carry: breadcrumbs hold console output and URLs.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
  });

  return {
    reportError(error) {
      captureException(error);
    },
  };
}
