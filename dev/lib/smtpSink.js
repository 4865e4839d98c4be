import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { bindServer, LOOPBACK_HOST } from './ports';

const SIGN_IN_CODE_PATTERN = /(?<!\S)\d{6}\b/;

/**
 * Starts an SMTP server that delivers nothing and calls `onMessage({recipient, subject, code})` instead.
 * `code` is undefined unless the message contains a sign-in code.
 */
export async function startSmtpSink(onMessage) {
  async function receiveMessage(stream, { envelope }) {
    const { subject, text } = await simpleParser(stream);
    const code = text.match(SIGN_IN_CODE_PATTERN)?.[0];
    await onMessage({ recipient: envelope.rcptTo[0].address, subject, code });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => receiveMessage(stream, session).then(() => callback(), callback),
  });
  smtpServer.on('error', (error) => console.error(`SMTP sink: ${error.message}`));

  return {
    port: await bindServer(smtpServer.server, { host: LOOPBACK_HOST }),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
