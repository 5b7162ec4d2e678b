import { captureException, type ErrorEvent, init } from "@sentry/react-native";
import type { CrashReporter } from "./types";

/** Copies an allowlist of fields. Any error message may quote a caption, so only types and stacks remain. */
function redactEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const { app, device, os } = event.contexts ?? {};
  const values = event.exception?.values?.map((exception) => ({
    type: exception.type,
    stacktrace: exception.stacktrace,
    mechanism: exception.mechanism && {
      type: exception.mechanism.type,
      handled: exception.mechanism.handled,
    },
  }));
  const metadata = {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
  };
  return { ...metadata, contexts: { app, device, os }, exception: { values } };
}

/** Reports crashes only. Without `dsn` Sentry is never initialised. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportCrash: () => {} };
  init({
    dsn,
    beforeSend: redactEvent,
    // Unlike beforeSend, this also applies to the native SDKs.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
  });
  return { reportCrash: (error) => void captureException(error) };
}
