import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

const INSTALL_HINTS = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  java: 'Install Java 17 or later, which the Firestore emulator needs.',
};

export function assertProgramsInstalled(): void {
  for (const [program, installHint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(program, { nothrow: true })) throw new Error(`"${program}" is not on PATH. ${installHint}`);
  }
}

export async function assertPortsFree(host: string, portsByService: Record<string, number>): Promise<void> {
  for (const [service, port] of Object.entries(portsByService)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(
        `Port ${port} (${service}) is in use. Stop the process that holds it, or set DEV_PORT_OFFSET to another multiple of 20.`,
      );
    });
    await once(server.close(), 'close');
  }
}
