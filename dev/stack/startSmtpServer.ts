import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../ports';
import type { RelayedMail } from '../relay/relayClient';
import type { Service } from './service';

async function parseMail(stream: NodeJS.ReadableStream): Promise<Omit<RelayedMail, 'to'>> {
  const { subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
  return { subject, text, html, code: /\b\d{6}\b/.exec(text)?.[0] ?? null };
}

/** Starts an SMTP server that calls `onMail` once per recipient and forwards nothing. */
export async function startSmtpServer(port: number, onMail: (mail: RelayedMail) => void): Promise<Service> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      parseMail(stream).then((mail) => {
        session.envelope.rcptTo.forEach(({ address }) => onMail({ ...mail, to: address.toLowerCase() }));
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return { stop: () => new Promise((resolve) => server.close(resolve)) };
}
