import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import baseConfig from '../../firebase.dev.json';
import { REPOSITORY_DIRECTORY, startProcess, type ProcessService } from './service';
import { getStackAddresses } from './stackAddresses';

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

export interface EmulatorOptions {
  bindHost: string;
  /** Holds the generated configuration, the functions bundle and the logs. */
  stackDirectory: string;
  /** Imported at start and exported at stop. Without it, the data is discarded. */
  dataDirectory?: string;
}

export function getFunctionsDirectory(stackDirectory: string): string {
  return path.join(stackDirectory, baseConfig.functions.source);
}

/** The Firebase CLI takes ports only from a file, so each stack gets `firebase.dev.json` plus its own ports. */
function createConfig(host: string): object {
  const { ports } = getStackAddresses();
  const services = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  return {
    ...baseConfig,
    firestore: { rules: path.join(REPOSITORY_DIRECTORY, baseConfig.firestore.rules) },
    emulators: {
      ...baseConfig.emulators,
      ...Object.fromEntries(services.map((service) => [service, { host, port: ports[service] }])),
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    },
  };
}

/** Isolates the CLI from other stacks, from the developer's Firebase login and from the internet. */
async function createCliEnvironment(temporaryDirectory: string): Promise<NodeJS.ProcessEnv> {
  const settingsPath = path.join(temporaryDirectory, 'configstore', 'firebase-tools.json');
  await mkdir(path.dirname(settingsPath));
  // The CLI downloads its message of the day unless its settings hold a recent one.
  await writeFile(settingsPath, JSON.stringify({ motd: { fetched: Date.now() } }));
  return {
    ...process.env,
    TMPDIR: temporaryDirectory,
    XDG_CONFIG_HOME: temporaryDirectory,
    NO_UPDATE_NOTIFIER: '1',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

function waitUntilReady({ child, exited }: ProcessService, logPath: string): Promise<void> {
  const log = createWriteStream(logPath);
  return new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        if (line.includes(LOAD_FAILURE_MESSAGE)) reject(new Error(`The functions failed to load. See ${logPath}`));
        if (line.includes(READY_MESSAGE)) resolve();
      });
    }
    exited.then(() => reject(new Error(`The Firebase emulators exited during startup. See ${logPath}`)), reject);
  });
}

/** Starts the Auth, Firestore and Functions emulators, and resolves when they accept requests. */
export async function startEmulators(options: EmulatorOptions): Promise<ProcessService> {
  const { bindHost, stackDirectory, dataDirectory } = options;
  await writeFile(path.join(stackDirectory, 'firebase.json'), JSON.stringify(createConfig(bindHost), null, 2));
  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', getStackAddresses().projectId];
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
    args.push('--import', dataDirectory, '--export-on-exit');
  }

  const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'dosetail-'));
  const emulators = startProcess('firebase', args, {
    cwd: stackDirectory,
    env: await createCliEnvironment(temporaryDirectory),
    stdio: ['ignore', 'pipe', 'pipe'],
    // A second SIGINT aborts the data export, so the terminal's Ctrl-C must not reach the CLI directly.
    detached: dataDirectory !== undefined,
  });
  const stop = async (): Promise<void> => {
    await emulators.stop();
    await rm(temporaryDirectory, { recursive: true, force: true });
  };

  try {
    await waitUntilReady(emulators, path.join(stackDirectory, 'emulators.log'));
  } catch (error) {
    await stop();
    throw error;
  }
  return { ...emulators, stop };
}
