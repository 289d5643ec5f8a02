import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../crash-reporter';

const PERSONAL_DATA_PATTERNS = [
  // Drizzle appends a failed query's bound values to its message.
  /\bparams: .*/gs,
  // A JSON Web Token.
  /\beyJ[\w-]*\.[\w-]+\.[\w-]*/g,
  // An email address.
  /[^\s@]{1,64}@[^\s@]+/g,
];

function redactText(text: string | undefined): string | undefined {
  return PERSONAL_DATA_PATTERNS.reduce(
    (redactedText, pattern) => redactedText?.replace(pattern, '[redacted]'),
    text,
  );
}

function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  delete event.user;
  delete event.request;
  delete event.extra;
  delete event.breadcrumbs;
  delete event.contexts?.device?.name;
  event.message = redactText(event.message);
  for (const exception of event.exception?.values ?? []) {
    exception.value = redactText(exception.value);
  }
  return event;
}

/** Also installs Sentry's handlers for uncaught errors. Does nothing without `dsn`. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { captureError: () => undefined };
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold console output, request URLs and the labels of tapped controls.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: removePersonalData,
  });
  return { captureError: (error) => void Sentry.captureException(error) };
}
