import path from 'node:path';
import { omit } from 'es-toolkit/object';
import { LOOPBACK_HOST } from '../ports';
import type { RelayedMail } from '../relay/relayClient';
import { bundleFunctions } from './bundleFunctions';
import { assertPortsFree, assertProgramsInstalled } from './prerequisites';
import { REPOSITORY_DIRECTORY, type Service } from './service';
import { getStackAddresses, setEmulatorEnvironment } from './stackAddresses';
import { getFunctionsDirectory, startEmulators } from './startEmulators';
import { startRelay } from './startRelay';
import { startSmtpServer } from './startSmtpServer';

export interface StackOptions {
  /** Applies when `DEV_PORT_OFFSET` is not set. Each command has its own, so that they can run at the same time. */
  defaultPortOffset: number;
  bindHost?: string;
  dataDirectory?: string;
  shouldWatchFunctions?: boolean;
  onMail?: (mail: RelayedMail) => void;
  onEmulatorsExit?: () => void;
}

/** `DEV_REUSE_STACK=1` makes tests use the stack of a running `npm run dev`. */
export function shouldReuseStack(): boolean {
  return process.env.DEV_REUSE_STACK === '1';
}

export function getStackDirectory(): string {
  return path.join(REPOSITORY_DIRECTORY, 'build', `stack-${getStackAddresses().portOffset}`);
}

/**
 * Starts the backend: Firebase emulators, SMTP server and relay.
 * Sets the environment of this process, so that `getStackAddresses` and the Admin SDK find it, in child processes too.
 */
export async function startStack(options: StackOptions): Promise<Service> {
  const { bindHost = LOOPBACK_HOST, dataDirectory, shouldWatchFunctions = false } = options;
  process.env.DEV_PORT_OFFSET ??= String(shouldReuseStack() ? 0 : options.defaultPortOffset);
  setEmulatorEnvironment();

  const services: Service[] = [];
  const stack: Service = {
    async stop() {
      for (const service of services.splice(0).reverse()) await service.stop();
    },
  };
  if (shouldReuseStack()) return stack;

  const { ports } = getStackAddresses();
  const stackDirectory = getStackDirectory();
  const inbox: RelayedMail[] = [];
  assertProgramsInstalled();
  await assertPortsFree(bindHost, omit(ports, ['app']));
  try {
    services.push(await bundleFunctions(getFunctionsDirectory(stackDirectory), shouldWatchFunctions));
    services.push(await startRelay(bindHost, ports.relay, inbox));
    services.push(
      await startSmtpServer(ports.smtp, (mail) => {
        inbox.push(mail);
        options.onMail?.(mail);
      }),
    );
    const emulators = await startEmulators({ bindHost, stackDirectory, dataDirectory });
    services.push(emulators);
    void emulators.exited.then(options.onEmulatorsExit);
  } catch (error) {
    await stack.stop();
    throw error;
  }
  return stack;
}
