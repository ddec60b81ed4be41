import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export interface Service {
  stop(): Promise<void>;
}

export async function listen(requestListener: RequestListener, host: string, port: number): Promise<Service> {
  const server = createServer(requestListener).listen(port, host);
  await once(server, 'listening');
  return {
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export interface ProcessService extends Service {
  child: ChildProcess;
  /** Resolves when the process has exited, for any reason. */
  exited: Promise<unknown>;
}

export function startProcess(command: string, args: string[], options: SpawnOptions): ProcessService {
  const child = spawn(command, args, options);
  const exited = once(child, 'exit');
  const interrupt = (): void => void child.kill('SIGINT');
  process.once('exit', interrupt);
  return {
    child,
    exited,
    async stop() {
      process.off('exit', interrupt);
      interrupt();
      await exited;
    },
  };
}
