import path from 'node:path';
import { LOOPBACK_HOST } from '../ports';
import { seedDevData } from '../seed/seedDevData';
import { startMetro } from './expo';
import { assertPortsFree } from './prerequisites';
import { REPOSITORY_DIRECTORY } from './service';
import { getStackAddresses } from './stackAddresses';
import { getStackDirectory, startStack } from './startStack';

function printAddresses(devHost: string | undefined): void {
  const { appUrl, ports } = getStackAddresses();
  console.log(`
Dosetail is running. Ctrl-C stops it and saves the data.
  One phone    ${appUrl}
  Two phones   ${appUrl}/phones.html
  Real phone   ${devHost ? `http://${devHost}:${ports.app} in a development build` : 'set DEV_HOST (see docs/development.md)'}
  Server log   ${path.relative(REPOSITORY_DIRECTORY, getStackDirectory())}/emulators.log
`);
}

async function runDev(): Promise<void> {
  const devHost = process.env.DEV_HOST || undefined;
  const bindHost = devHost ? '0.0.0.0' : LOOPBACK_HOST;
  const { ports, portOffset } = getStackAddresses();
  const shutdown = new AbortController();
  const shutdownRequested = new Promise((resolve) => shutdown.signal.addEventListener('abort', resolve));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutdown.abort());

  await assertPortsFree(bindHost, { app: ports.app });
  console.log('Starting the Firebase emulators and the SMTP server…');
  const stack = await startStack({
    defaultPortOffset: 0,
    bindHost,
    dataDirectory: path.join(REPOSITORY_DIRECTORY, '.dev-data', `stack-${portOffset}`),
    shouldWatchFunctions: true,
    onMail: (mail) => console.log(`E-mail to ${mail.to}: code ${mail.code}`),
    onEmulatorsExit() {
      if (shutdown.signal.aborted) return;
      console.error(`The Firebase emulators exited. See the logs in ${getStackDirectory()}`);
      process.exitCode = 1;
      shutdown.abort();
    },
  });
  try {
    await seedDevData();
    if (shutdown.signal.aborted) return;
    printAddresses(devHost);
    const metro = startMetro(devHost);
    await Promise.race([shutdownRequested, metro.exited]);
    await metro.stop();
  } finally {
    shutdown.abort();
    console.log('Saving the data and stopping…');
    await stack.stop();
  }
}

runDev()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => process.exit());
