// The Mailer interface and its SMTP adapter.
import { createTransport } from 'nodemailer';
import { z } from 'zod';

// Shorter than the app's 10 s request timeout, so that the app receives the error response.
const SMTP_TIMEOUT_MS = 7000;

const smtpFailureSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted the message. */
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: { name: 'Loafwright', address: senderAddress } },
  );

  return {
    async sendMail(message) {
      try {
        await transport.sendMail(message);
      } catch (error) {
        // An SMTP reply can quote the recipient, so the original error is not kept as the cause.
        throw new Error(`SMTP delivery failed: ${JSON.stringify(smtpFailureSchema.parse(error))}`);
      }
    },
  };
}
