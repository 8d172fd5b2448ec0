import { auth, db } from './project.js';

/** Wednesday 10 March 2027, 12:00 in Madrid. */
export const NOW = Date.parse('2027-03-10T11:00:00Z');

/** Returns handler dependencies with a clock that `setNow` moves and a mailer that records. */
export function createDependencies({ now = NOW } = {}) {
  let currentTime = now;
  const sentMessages = [];
  return {
    db,
    auth,
    mailer: { sentMessages, sendMail: jest.fn(async (message) => sentMessages.push(message)) },
    config: {
      operatorName: 'Ráfaga',
      operatorEmail: 'operator@example.com',
      webBaseUrl: 'https://rafaga.example',
      getSignInCodeKey: () => 'test-sign-in-code-key',
    },
    getNow: () => currentTime,
    setNow: (time) => {
      currentTime = time;
    },
  };
}

export function createCaller(profileId, ipAddress = null) {
  return { profileId, ipAddress };
}
