/** The `demo-` prefix makes the Firebase CLI and SDKs refuse to contact a real project. */
export const DEV_PROJECT_ID = 'demo-dosetail';

export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  app: 9100,
  auth: 9101,
  firestore: 9102,
  functions: 9103,
  relay: 9104,
  smtp: 9105,
  hub: 9106,
  logging: 9107,
  firestoreWebsocket: 9108,
  eventarc: 9109,
  tasks: 9110,
};

export type Ports = typeof BASE_PORTS;

/** Returns the ports of one stack. Stacks whose `portOffset` values differ by 20 or more can run at the same time. */
export function getPorts(portOffset: number): Ports {
  const entries = Object.entries(BASE_PORTS).map(([service, port]) => [service, port + portOffset]);
  return Object.fromEntries(entries) as Ports;
}
