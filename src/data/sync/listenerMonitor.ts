import type { StoreApi } from 'zustand/vanilla';

import type { AppState } from '../appState';
import { updateState } from '../store';

/** Longer than a reconnect, during which every snapshot is briefly from the cache. */
const DISCONNECTED_AFTER_MS = 10_000;

/** The network hint misses a captive portal. With nothing to send, only a listener shows that the data may be stale. */
export class ListenerMonitor {
  private timer: ReturnType<typeof setInterval> | null = null;
  private hasReportedOffline = false;

  constructor(private readonly store: StoreApi<AppState>) {}

  recordSnapshot(isFromCache: boolean): void {
    if (!isFromCache) return this.reset();
    // It repeats, because a new network hint clears `isOffline` without proof of a connection.
    this.timer ??= setInterval(() => {
      this.hasReportedOffline = true;
      updateState(this.store, { isOffline: true });
    }, DISCONNECTED_AFTER_MS);
  }

  reset(): void {
    if (this.timer !== null) clearInterval(this.timer);
    this.timer = null;
    if (this.hasReportedOffline) updateState(this.store, { isOffline: false });
    this.hasReportedOffline = false;
  }
}
