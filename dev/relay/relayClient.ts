import type { CallableResponses } from '../../src/domain/api';

const RECONNECT_DELAY_MS = 1000;

export interface RelayedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The first 6-digit number in `text`. */
  code: string | null;
}

export interface PushPage {
  cursor: number;
  messages: unknown[];
}

async function requestRelay<Result>(url: string, init?: RequestInit): Promise<Result> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} returned HTTP ${response.status}`);
  return (await response.json()) as Result;
}

/** Returns the last e-mail sent to `address`, or to any address if it is omitted. */
export function fetchLastMail(relayUrl: string, address = ''): Promise<RelayedMail | null> {
  return requestRelay(`${relayUrl}/mail?address=${encodeURIComponent(address)}`);
}

/** Returns what `verifyCode` would for the existing user with `email`, without a sign-in code. */
export function fetchSession(relayUrl: string, email: string): Promise<CallableResponses['verifyCode']> {
  return requestRelay(`${relayUrl}/session?email=${encodeURIComponent(email)}`);
}

/** Delivers `message` to every current subscriber of `userIds`. */
export async function sendPush(relayUrl: string, userIds: readonly string[], message: unknown): Promise<void> {
  await requestRelay(`${relayUrl}/push`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ userIds, message }),
  });
}

/** Returns the retained messages for `userId`, oldest first. */
export async function fetchPushMessages(relayUrl: string, userId: string): Promise<unknown[]> {
  return (await requestRelay<PushPage>(`${relayUrl}/push?userId=${encodeURIComponent(userId)}`)).messages;
}

/**
 * Long-polls for the messages sent to `userId` from now on, and returns the unsubscribe function.
 * Messages sent while the relay is unreachable are lost, as a silent push can be.
 */
export function subscribeToPush(relayUrl: string, userId: string, onMessage: (message: unknown) => void): () => void {
  const controller = new AbortController();
  const url = `${relayUrl}/push?userId=${encodeURIComponent(userId)}`;

  async function pollUntilAborted(): Promise<void> {
    let cursor: number | undefined;
    while (!controller.signal.aborted) {
      const pageUrl: string = cursor === undefined ? url : `${url}&after=${cursor}`;
      const page = await requestRelay<PushPage>(pageUrl, { signal: controller.signal }).catch(() => null);
      if (controller.signal.aborted) return;
      if (cursor !== undefined) page?.messages.forEach((message) => onMessage(message));
      cursor = page?.cursor;
      if (!page) await new Promise((resolve) => setTimeout(resolve, RECONNECT_DELAY_MS));
    }
  }

  void pollUntilAborted();
  return () => controller.abort();
}
