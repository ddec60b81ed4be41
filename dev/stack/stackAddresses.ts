import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST, type Ports } from '../ports';

export interface StackAddresses {
  projectId: string;
  host: string;
  portOffset: number;
  ports: Ports;
  appUrl: string;
  relayUrl: string;
  smtpUrl: string;
}

/** Returns the addresses of the stack that `DEV_PORT_OFFSET` selects. `startStack` sets that variable. */
export function getStackAddresses(): StackAddresses {
  const portOffset = Number(process.env.DEV_PORT_OFFSET ?? 0);
  if (!Number.isInteger(portOffset) || portOffset < 0) {
    throw new Error(`DEV_PORT_OFFSET must be a non-negative integer, received "${process.env.DEV_PORT_OFFSET}"`);
  }
  const ports = getPorts(portOffset);
  return {
    projectId: DEV_PROJECT_ID,
    host: LOOPBACK_HOST,
    portOffset,
    ports,
    appUrl: `http://${LOOPBACK_HOST}:${ports.app}`,
    relayUrl: `http://${LOOPBACK_HOST}:${ports.relay}`,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
  };
}

/** Points the Admin SDK of this process and its children at the emulators, with no cloud metadata lookup. */
export function setEmulatorEnvironment(): void {
  const { host, ports, projectId } = getStackAddresses();
  Object.assign(process.env, {
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}
