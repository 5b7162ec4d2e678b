/** Rejects with the reason of `signal` as soon as it aborts, without waiting for `promise`. */
export function raceWithSignal<Result>(promise: Promise<Result>, signal?: AbortSignal): Promise<Result> {
  if (!signal) return promise;
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(signal.reason);
    if (signal.aborted) handleAbort();
    signal.addEventListener("abort", handleAbort);
    void promise.then(resolve, reject).finally(() => signal.removeEventListener("abort", handleAbort));
  });
}
