export interface Lease<Value> {
  value: Value;
  release(): void;
}

/** Loads a value for its first user, and disposes of it `idleTimeoutMs` after the last one has released it. */
export class SharedResource<Value extends { dispose(): Promise<void> }> {
  private valuePromise?: Promise<Value>;
  private leaseCount = 0;
  private idleTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly idleTimeoutMs: number) {}

  async acquire(loadValue: () => Promise<Value>): Promise<Lease<Value>> {
    clearTimeout(this.idleTimer);
    this.leaseCount++;
    try {
      const value = await (this.valuePromise ??= loadValue());
      return { value, release: () => this.release(value) };
    } catch (error) {
      this.leaseCount--;
      this.valuePromise = undefined;
      throw error;
    }
  }

  private release(value: Value): void {
    if (--this.leaseCount > 0) return;
    this.idleTimer = setTimeout(() => {
      this.valuePromise = undefined;
      void value.dispose();
    }, this.idleTimeoutMs);
  }
}
