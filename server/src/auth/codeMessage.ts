// The email that delivers a sign-in code.
import type { MailMessage } from '../mail/mailer.js';
import { CODE_LIFETIME_SEC } from './codes.js';

const VALIDITY_TEXT = `It works once, for the next ${CODE_LIFETIME_SEC / 60} minutes.`;
const UNREQUESTED_TEXT = 'If you did not ask for it, you can ignore this email.';

export function buildCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Loafwright sign-in code`,
    text: `Your Loafwright sign-in code is ${code}.\n\n${VALIDITY_TEXT}\n${UNREQUESTED_TEXT}\n`,
    html: `<div style="padding:24px;background:#F8F0E3;color:#2A1A12;font:16px/22px sans-serif">
  <div style="max-width:400px;margin:auto;padding:24px;background:#FFFCF6;border:2px solid #2A1A12;border-radius:22px">
    <h1 style="margin:0;font-size:20px">Your Loafwright sign-in code</h1>
    <p style="padding:16px;background:#FFCB57;border-radius:14px;font:bold 34px/38px monospace;letter-spacing:6px;text-align:center">${code}</p>
    <p style="margin:0;color:#65503F">${VALIDITY_TEXT} ${UNREQUESTED_TEXT}</p>
  </div>
</div>`,
  };
}
