import { EventEmitter } from 'node:events';
import cors from 'cors';
import express, { type Router } from 'express';
import { z } from 'zod';
import type { PushPage, RelayedMail } from '../relay/relayClient';
import { createSession } from './createSession';
import { listen, type Service } from './service';

const LONG_POLL_TIMEOUT_MS = 20_000;
const RETAINED_PUSH_COUNT = 10_000;

const pushSchema = z.object({ userIds: z.array(z.string()), message: z.unknown() });
const pollSchema = z.object({ userId: z.string(), after: z.coerce.number().optional() });

function createPushRouter(): Router {
  const pushes: (z.infer<typeof pushSchema> & { sequence: number })[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  let cursor = 0;

  function getPage(userId: string, after: number): PushPage {
    const matches = pushes.filter((push) => push.sequence > after && push.userIds.includes(userId));
    return { cursor, messages: matches.map((push) => push.message) };
  }

  return express
    .Router()
    .post('/', (request, response) => {
      const push = pushSchema.parse(request.body);
      pushes.push({ ...push, sequence: ++cursor });
      if (pushes.length > RETAINED_PUSH_COUNT) pushes.shift();
      push.userIds.forEach((userId) => arrivals.emit(`user:${userId}`));
      response.json({ cursor });
    })
    .get('/', (request, response) => {
      const { userId, after } = pollSchema.parse(request.query);
      const sendPage = (): void => {
        if (!response.headersSent) response.json(getPage(userId, after ?? 0));
      };
      if (after === undefined || getPage(userId, after).messages.length > 0) return sendPage();
      const timer = setTimeout(sendPage, LONG_POLL_TIMEOUT_MS);
      arrivals.once(`user:${userId}`, sendPage);
      response.on('close', () => {
        clearTimeout(timer);
        arrivals.off(`user:${userId}`, sendPage);
      });
    });
}

/** Starts the HTTP server behind `dev/relay/relayClient.ts`. `inbox` is ordered oldest first. */
export function startRelay(host: string, port: number, inbox: readonly RelayedMail[]): Promise<Service> {
  const app = express().disable('etag').use(cors(), express.json());
  app.use('/push', createPushRouter());
  app.get('/mail', (request, response) => {
    const address = String(request.query.address ?? '').toLowerCase();
    response.json(inbox.findLast((mail) => address === '' || mail.to === address) ?? null);
  });
  app.get('/session', async (request, response) => {
    response.json(await createSession(String(request.query.email)));
  });
  return listen(app, host, port);
}
