import { emulatorVariables } from '../../../scripts/common/environment.js';

Object.assign(process.env, emulatorVariables);
