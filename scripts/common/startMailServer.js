import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../../dev/emulatorSettings.js';
import { ports } from './environment.js';

const SIGN_IN_CODE_PATTERN = /\b\d{3} ?\d{3}\b/;

function toMessage({ to, subject, text, html }, envelope) {
  const code = SIGN_IN_CODE_PATTERN.exec(text)?.[0].replace(' ', '') ?? null;
  const recipients = envelope.rcptTo.map(({ address }) => address);
  return { to: to.value[0].address, recipients, subject, text, html, code };
}

/**
 * Passes each message to `onMessage({ to, recipients, subject, text, html, code })`, where
 * `recipients` are those of the SMTP envelope. Resolves to a stop function.
 */
export async function startMailServer(onMessage) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then((mail) => onMessage(toMessage(mail, session.envelope)))
        .then(() => callback(), callback);
    },
  });
  await once(server.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  return () => new Promise((resolve) => server.close(resolve));
}
