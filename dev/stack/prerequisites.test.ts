import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../ports';
import { assertPortsFree, assertProgramsInstalled } from './prerequisites';

it('names the port and the service when a port is in use', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST).unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(assertPortsFree(LOOPBACK_HOST, { auth: port })).rejects.toThrow(`Port ${port} (auth) is in use`);
  server.close();
});

it('names a program that is not on PATH', () => {
  const environment = jest.replaceProperty(process, 'env', { ...process.env, PATH: __dirname });

  expect(assertProgramsInstalled).toThrow('"firebase" is not on PATH');
  environment.restore();
});
