import { FUNCTIONS_REGION } from '@rafaga/domain';
import { LOOPBACK_HOST, PROJECT_ID } from './emulatorSettings.js';

/** Returns local values for the parameters in functions/src/common/parameters.js. */
export function getFunctionParameters(ports) {
  return {
    MAIL_FROM: 'Ráfaga <no-reply@example.com>',
    OPERATOR_NAME: 'Ráfaga',
    OPERATOR_EMAIL: 'operator@example.com',
    WEB_BASE_URL: `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}

export function getFunctionSecrets(ports) {
  return {
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    SIGN_IN_CODE_KEY: 'local-sign-in-code-key',
  };
}
