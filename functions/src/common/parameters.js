import { defineSecret, defineString } from 'firebase-functions/params';

/** Connection URL with credentials, such as `smtps://user:password@host:465`. */
export const smtpUrl = defineSecret('SMTP_URL');
export const signInCodeKey = defineSecret('SIGN_IN_CODE_KEY');

export const mailFrom = defineString('MAIL_FROM');
export const operatorName = defineString('OPERATOR_NAME');
export const operatorEmail = defineString('OPERATOR_EMAIL');
export const webBaseUrl = defineString('WEB_BASE_URL');
