import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createTransport } from 'nodemailer';
import * as parameters from './parameters.js';

const SMTP_TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10000 };

const app = initializeApp();

function sendMail(message) {
  const transport = createTransport({ url: parameters.smtpUrl.value(), ...SMTP_TIMEOUTS });
  return transport.sendMail({ from: parameters.mailFrom.value(), ...message });
}

/** Returns what handlers receive as `dependencies`. A secret is read only by a function that binds it. */
export function getDependencies() {
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    mailer: { sendMail },
    config: {
      operatorName: parameters.operatorName.value(),
      operatorEmail: parameters.operatorEmail.value(),
      webBaseUrl: parameters.webBaseUrl.value(),
      getSignInCodeKey: () => parameters.signInCodeKey.value(),
    },
    getNow: Date.now,
  };
}
