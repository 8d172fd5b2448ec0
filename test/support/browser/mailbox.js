import { expect } from '@playwright/test';
import { startMailServer } from '../../../scripts/common/startMailServer.js';

/** Starts the SMTP server to which the Functions emulator sends. */
export async function startMailbox() {
  const messages = [];
  let stopServer;

  const mailbox = {
    messages,

    async start() {
      stopServer = await startMailServer((message) => messages.push(message));
    },

    async stop() {
      await stopServer?.();
      stopServer = undefined;
    },

    /** Resolves to the newest message for `to` whose subject matches `subjectPattern`. */
    async waitForMessage(to, subjectPattern = /./) {
      const findMessage = () =>
        messages.findLast((message) => message.to === to && subjectPattern.test(message.subject));
      await expect.poll(findMessage, `a message to ${to} matching ${subjectPattern}`).toBeDefined();
      return findMessage();
    },
  };

  await mailbox.start();
  return mailbox;
}
