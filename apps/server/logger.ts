import { pino, type DestinationStream, type LevelWithSilent, type Logger } from "pino";
import { ApiError } from "./http/api-error";

export type { Logger };

const MAX_CAUSE_DEPTH = 4;

/**
 * Keeps an error's type, code and stack frames. Only an `ApiError` keeps its message, because
 * parsers, query builders and engine clients quote their input in theirs.
 */
function serializeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const [, frames = ""] = error.stack?.replace(error.message, "").split(/\n(\s+at .*)/s) ?? [];
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    ...(error instanceof ApiError ? { message: error.message } : { stack: frames }),
    ...(error.cause !== undefined &&
      depth < MAX_CAUSE_DEPTH && { cause: serializeError(error.cause, depth + 1) }),
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: null,
      serializers: { err: serializeError, error: serializeError },
      hooks: {
        // Without a message of its own, pino would log the error's message.
        logMethod(args, method) {
          method.apply(this, args.length === 1 && typeof args[0] === "object" ? [args[0], ""] : args);
        },
      },
    },
    destination,
  );
}
