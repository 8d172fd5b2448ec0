import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../../dev/emulatorSettings.js';
import { ports } from './environment.js';

const SIGN_IN_CODE_PATTERN = /\b\d{3} ?\d{3}\b/;

function toMessage({ to, subject, text, html }) {
  const code = SIGN_IN_CODE_PATTERN.exec(text)?.[0].replace(' ', '') ?? null;
  return { to: to.value[0].address, subject, text, html, code };
}

/** Passes each message to `onMessage({ to, subject, text, html, code })`; resolves to a stop function. */
export async function startMailServer(onMessage) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then((mail) => onMessage(toMessage(mail)))
        .then(() => callback(), callback);
    },
  });
  await once(server.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  return () => new Promise((resolve) => server.close(resolve));
}
