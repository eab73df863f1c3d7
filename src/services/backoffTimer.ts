const MIN_DELAY_MS = 1_000;

/** Schedules retries with a delay that doubles each time, from 1 s up to `maxDelayMs`. */
export class BackoffTimer {
  private delayMs = MIN_DELAY_MS;
  private timeoutId?: ReturnType<typeof setTimeout>;

  constructor(private readonly maxDelayMs: number) {}

  schedule(retry: () => unknown): void {
    this.timeoutId = setTimeout(retry, this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, this.maxDelayMs);
  }

  cancel(): void {
    clearTimeout(this.timeoutId);
  }

  resetDelay(): void {
    this.delayMs = MIN_DELAY_MS;
  }
}
