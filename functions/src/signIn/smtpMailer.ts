import type { Mailer } from '../dependencies';
import { getRequiredValue, MAIL_FROM, SMTP_URL } from '../parameters';

/** Shorter than the 15 s after which the app offers a retry. */
const SMTP_TIMEOUT_MS = 10_000;

export const smtpMailer: Mailer = {
  async sendMail({ to, ...content }) {
    // Every function loads this module at its cold start, and only `requestCode` needs nodemailer.
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      url: getRequiredValue(SMTP_URL),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({ ...content, from: getRequiredValue(MAIL_FROM), to: { name: '', address: to } });
  },
};
