import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv, promisify } from 'node:util';

const EXPO_CLI_PATH = 'node_modules/expo/bin/cli';

export const DEMO_ENVIRONMENT = parseEnv(readFileSync('dev/phone/demo.env', 'utf8'));

/** Runs the Expo CLI on the production project with demo values, and resolves to its stdout. */
export async function runExpo(commandArguments, environmentOverrides) {
  const env = {
    ...process.env,
    ...DEMO_ENVIRONMENT,
    ...environmentOverrides,
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, ...commandArguments],
    { env },
  );
  return stdout;
}
