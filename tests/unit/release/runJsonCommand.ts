import { execSync } from 'node:child_process';
import path from 'node:path';

/** Runs an installed Expo `command` offline in the project root and parses its JSON output. */
export function runJsonCommand<Output>(command: string): Output {
  const output = execSync(`npx --no -- ${command} --json`, {
    cwd: path.join(__dirname, '../../..'),
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
}
