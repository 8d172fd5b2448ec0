/** Chromium and the Firestore SDK log these for every refused call and while offline. */
const NETWORK_ERROR_PATTERNS = [
  /^Failed to load resource/,
  /Could not reach Cloud Firestore backend/,
];

/** Chromium logs this for a haptic that precedes the first tap. */
const VIBRATION_ERROR_PATTERN = /^Blocked call to navigator\.vibrate/;

export function createConsoleErrorLog() {
  const messages = [];
  const allowedPatterns = [...NETWORK_ERROR_PATTERNS, VIBRATION_ERROR_PATTERN];

  return {
    watchPage(page) {
      page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') messages.push(message.text());
      });
    },
    allow: (pattern) => allowedPatterns.push(pattern),
    getUnexpected: () =>
      messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  };
}
