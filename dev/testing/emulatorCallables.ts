import { randomInt } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { type CallableName, type CallableResponses, refusalDetailsSchema } from '../../src/domain/api';
import { getAdminApp } from '../stack/adminApp';
import { getStackAddresses } from '../stack/stackAddresses';

/** Calls the functions over HTTP, with requests that the app's types would not allow. */
export interface Caller {
  /** Rejects with an error whose message is the refusal's reason, or otherwise its status, such as `UNAUTHENTICATED`. */
  call<Name extends CallableName>(name: Name, data: unknown): Promise<CallableResponses[Name]>;
}

export interface SignedInCaller extends Caller {
  userId: string;
  idToken: string;
}

interface CallableBody<Result> {
  result: Result;
  error?: { status: string; details?: unknown };
}

async function postJson<Body>(url: string, body: unknown, headers: Record<string, string> = {}): Promise<Body> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return (await response.json()) as Body;
}

/** Returns an address in the documentation range, with its own /64 and so its own rate limits. */
export function generateCallerAddress(): string {
  return `2001:db8:${randomInt(0x10000).toString(16)}:${randomInt(0x10000).toString(16)}::1`;
}

/** The emulator has no front end, so `forwardedFor` stands for the header that the front end would produce. */
export function createCaller(
  forwardedFor = generateCallerAddress(),
  idToken?: string,
  port = getStackAddresses().ports.functions,
): Caller {
  const { host, projectId } = getStackAddresses();
  const headers = { 'X-Forwarded-For': forwardedFor, ...(idToken && { Authorization: `Bearer ${idToken}` }) };
  return {
    async call<Name extends CallableName>(name: Name, data: unknown) {
      const url = `http://${host}:${port}/${projectId}/us-central1/${name}`;
      const { result, error } = await postJson<CallableBody<CallableResponses[Name]>>(url, { data }, headers);
      if (error) throw new Error(refusalDetailsSchema.safeParse(error.details).data?.reason ?? error.status);
      return result;
    },
  };
}

/** Signs in to the Auth emulator, by default with a custom token from the Admin SDK. */
export async function signInCaller(userId: string, customToken?: string): Promise<SignedInCaller> {
  const { host, ports } = getStackAddresses();
  const { idToken } = await postJson<{ idToken: string }>(
    `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`,
    { token: customToken ?? (await getAuth(getAdminApp()).createCustomToken(userId)), returnSecureToken: true },
  );
  return { ...createCaller(generateCallerAddress(), idToken), userId, idToken };
}

/** Returns `accepted`, or the reason or status with which `response` rejects. */
export function getOutcome(response: Promise<unknown>): Promise<string> {
  return response.then(
    () => 'accepted',
    (error: Error) => error.message,
  );
}
