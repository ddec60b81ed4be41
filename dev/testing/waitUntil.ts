import { delay } from 'es-toolkit/promise';

const POLL_INTERVAL_MS = 10;
/** After a corrupt gRPC frame from the emulator, the Firestore SDK reconnects only after up to 90 seconds. */
const TIMEOUT_MS = 120_000;

/** Repeats `check` until it neither returns false nor throws. After `timeoutMs`, rejects with its last error. */
export async function waitUntil(check: () => unknown, timeoutMs = TIMEOUT_MS): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    try {
      if ((await check()) !== false) return;
      throw new Error(`the condition was still false after timeoutMs ${timeoutMs}: ${check.toString()}`);
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
    }
    await delay(POLL_INTERVAL_MS);
  }
}
