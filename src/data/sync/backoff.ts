const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** Calls `retry` after 2, 4, 8, 16, 32 and then every 60 seconds, with no attempt limit. */
export class Backoff {
  private delayMs = FIRST_DELAY_MS;
  private timer: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly retry: () => void) {}

  get isWaiting(): boolean {
    return this.timer !== null;
  }

  /** Keeps a retry that is already scheduled. */
  schedule(): void {
    if (this.isWaiting) return;
    this.timer = setTimeout(() => {
      this.timer = null;
      this.retry();
    }, this.delayMs);
    this.delayMs = Math.min(2 * this.delayMs, MAX_DELAY_MS);
  }

  /** Cancels the scheduled retry and returns to the first delay. */
  reset(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
    this.delayMs = FIRST_DELAY_MS;
  }
}
