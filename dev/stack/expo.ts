import path from 'node:path';
import express from 'express';
import { assertPortsFree } from './prerequisites';
import { listen, REPOSITORY_DIRECTORY, startProcess, type ProcessService, type Service } from './service';
import { getStackAddresses } from './stackAddresses';

const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');

function startExpoCli(args: string[], workingDirectory: string, environment: Record<string, string>): ProcessService {
  return startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'inherit',
  });
}

/** Serves the dev entry. `devHost` is the address at which a phone reaches this computer. */
export function startMetro(devHost: string | undefined): ProcessService {
  const { host, ports } = getStackAddresses();
  const args = ['start', '--dev-client', '--port', String(ports.app), devHost ? '--lan' : '--localhost'];
  return startExpoCli(args, DEV_DIRECTORY, {
    REACT_NATIVE_PACKAGER_HOSTNAME: devHost ?? host,
    // Without a phone, Expo need not announce itself on the network or download the native debugger.
    EXPO_UNSTABLE_HEADLESS: devHost ? '0' : '1',
  });
}

/** Runs `expo export` with `args` for the entry in `projectDirectory`. */
export async function exportBundles(projectDirectory: string, args: string[]): Promise<void> {
  const { child, exited } = startExpoCli(['export', ...args], projectDirectory, {});
  await exited;
  if (child.exitCode !== 0) throw new Error(`expo export ${args.join(' ')} exited with code ${child.exitCode}`);
}

/** Builds the dev entry for the browser in release mode, and serves it on the stack's `app` port. */
export async function serveWebExport(): Promise<Service> {
  const { host, ports, portOffset } = getStackAddresses();
  const outputDirectory = path.join(DEV_DIRECTORY, 'dist', `web-${portOffset}`);
  await assertPortsFree(host, { app: ports.app });
  await exportBundles(DEV_DIRECTORY, ['--platform', 'web', '--output-dir', outputDirectory]);
  const app = express()
    .use(express.static(outputDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }));
  return listen(app, host, ports.app);
}
