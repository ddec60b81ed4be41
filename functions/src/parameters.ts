import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const SMTP_URL = defineSecret('SMTP_URL');
export const SIGN_IN_CODE_SECRET = defineSecret('SIGN_IN_CODE_SECRET');

export const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'The sender of sign-in e-mails, such as Dosetail <sign-in@example.com>',
});

export const LOG_DOSE_MIN_INSTANCES = defineInt('LOG_DOSE_MIN_INSTANCES', {
  default: 0,
  description: 'The number of logDose instances that stay running. 1 or more avoids cold starts and is billed.',
});

/** Throws an error that names the parameter when it has no value. */
export function getRequiredValue(parameter: { name: string; value(): string }): string {
  const value = parameter.value();
  if (!value) throw new Error(`The function parameter ${parameter.name} must be set`);
  return value;
}
