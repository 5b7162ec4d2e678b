import { captureException, type ErrorEvent, init } from "@sentry/react-native";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { createCrashReporter } from "./crash-reporter";

vi.mock("@sentry/react-native", () => ({ init: vi.fn(), captureException: vi.fn() }));
beforeEach(() => vi.clearAllMocks());

describe("createCrashReporter", () => {
  it.each([undefined, ""])("never calls Sentry when dsn is %j", (dsn) => {
    createCrashReporter(dsn).reportCrash(new Error("Crash"));
    expect(init).not.toHaveBeenCalled();
    expect(captureException).not.toHaveBeenCalled();
  });

  it("sends a crash's type and stack, and no text from any other field", () => {
    const text = "我对青霉素过敏";
    const stacktrace = { frames: [{ function: "renderCaption", lineno: 7 }] };
    const event: ErrorEvent = {
      type: undefined,
      release: "0.1.0",
      message: text,
      breadcrumbs: [{ message: text }],
      extra: { __serialized__: { srcText: text } },
      request: { data: text },
      user: { id: text },
      contexts: { os: { name: "iOS" }, response: { text } },
      exception: {
        values: [
          { type: "TypeError", value: text, stacktrace, mechanism: { type: "onerror", data: { text } } },
        ],
      },
    };
    const error = new TypeError(text);
    createCrashReporter("https://key@sentry.invalid/1").reportCrash(error);

    const [options] = vi.mocked(init).mock.lastCall!;
    const sentEvent = options.beforeSend?.(event, {});
    expect(captureException).toHaveBeenCalledWith(error);
    expect(JSON.stringify(sentEvent)).not.toContain(text);
    expect(sentEvent).toMatchObject({
      release: "0.1.0",
      exception: { values: [{ type: "TypeError", stacktrace }] },
    });
    expect(options).toMatchObject({ maxBreadcrumbs: 0, enableAutoSessionTracking: false });
  });
});
