// A loopback SMTP server on an ephemeral port that hands each sign-in mail to a callback.
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';

import { getListeningPort } from '../src/http/server.js';

export interface SignInMail {
  recipient: string;
  code: string;
}

export interface LoopbackSmtpServer {
  url: string;
  close(): Promise<void>;
}

/** An error thrown by `handleMail` refuses the message. */
export async function startSmtpServer(
  handleMail: (mail: SignInMail) => void,
): Promise<LoopbackSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseSignInMail(stream, session)
        .then(handleMail)
        .then(() => {
          callback();
        }, callback);
    },
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${getListeningPort(tcpServer)}`,
    close: () =>
      new Promise((resolve) => {
        smtpServer.close(resolve);
      }),
  };
}

async function parseSignInMail(stream: Readable, session: SMTPServerSession): Promise<SignInMail> {
  const { text = '' } = await PostalMime.parse(await buffer(stream));
  const recipient = session.envelope.rcptTo[0]?.address;
  const code = /\b\d{6}\b/.exec(text)?.[0];
  if (!recipient || !code) {
    throw new Error('The message has no recipient or no 6-digit code');
  }
  return { recipient, code };
}
