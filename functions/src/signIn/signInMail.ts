import type { Mail } from '../dependencies';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from './signInCodes';

const INSTRUCTION = `Enter this code in the app to sign in. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
const WARNING = 'Never share this code. If you didn’t ask for it, you can ignore this e-mail.';
const TAGLINE = 'Dosetail keeps your household’s pet medications on one schedule.';

/** Mail clients support only tables and inline styles. It loads nothing remote, so opening it cannot be tracked. */
function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>Your Dosetail sign-in code</title></head>
<body style="margin:0;padding:32px 16px;background:#F8FAFC;color:#0F172A;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
<tr><td style="padding:0 4px 16px;font-size:22px;font-weight:800;color:#0F766E">Dosetail</td></tr>
<tr><td style="padding:28px 24px;background:#FFFFFF;border:1px solid #CBD5E1;border-radius:16px">
<h1 style="margin:0 0 8px;font-size:22px;font-weight:600">Your sign-in code</h1>
<p style="margin:0 0 20px;font-size:15px;line-height:22px;color:#475569">${INSTRUCTION}</p>
<p style="margin:0 0 20px;padding:16px 0;background:#ECF4F3;border-radius:12px;font-size:32px;font-weight:800;letter-spacing:8px;text-align:center;color:#0F766E">${code}</p>
<p style="margin:0;font-size:13px;line-height:19px;color:#475569">${WARNING}</p>
</td></tr>
<tr><td style="padding:16px 4px 0;font-size:13px;line-height:19px;color:#475569">${TAGLINE}</td></tr>
</table>
</body>
</html>`;
}

/** The subject omits the code, so that it does not show on a locked screen. */
export function createSignInMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Dosetail sign-in code',
    text: [`Your Dosetail sign-in code is ${code}`, INSTRUCTION, WARNING, TAGLINE].join('\n\n'),
    html: renderHtml(code),
  };
}
