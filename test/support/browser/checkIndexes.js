import { PROJECT_ID } from '../../../dev/emulatorSettings.js';
import { assertIndexesDeclared } from '../indexCoverage.js';

export default function checkIndexes() {
  return assertIndexesDeclared(PROJECT_ID);
}
