import packageJson from '../package.json';
import { getPorts } from './emulatorSettings.js';
import { getFunctionParameters } from './functionSettings.js';

/** Returns the `config` service with the values that the emulated server uses. */
export function getDevelopmentConfig(portOffset) {
  const parameters = getFunctionParameters(getPorts(portOffset));
  return {
    version: packageJson.version,
    webBaseUrl: parameters.WEB_BASE_URL,
    operatorName: parameters.OPERATOR_NAME,
    operatorEmail: parameters.OPERATOR_EMAIL,
  };
}
