// `npm run dev`: prepares the database, then runs the API, the worker, Metro and the browser preview.

import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import concurrently from 'concurrently';

const ENV_FILE_PATH = 'server/.env';
const API_PORT = 8000;
const PREVIEW_PORT = 8082;
const LOOPBACK_API_URL = `http://127.0.0.1:${API_PORT}`;
const POETRY_RUN = 'poetry -C server run';
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

function createEnvFileIfMissing(): void {
  if (existsSync(ENV_FILE_PATH)) return;
  const example = readFileSync(`${ENV_FILE_PATH}.example`, 'utf8');
  const secretLine = `SECRET_KEY=${randomBytes(32).toString('hex')}`;
  writeFileSync(ENV_FILE_PATH, example.replace(/^SECRET_KEY=$/m, secretLine), { mode: 0o600 });
}

function prepareDatabase(): void {
  const { status } = spawnSync(`${POETRY_RUN} python -m dev.prepare`, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(1);
}

/** `lanHost` is this computer's address on the phone's network. Without it the API listens on loopback only. */
async function runProcesses(lanHost: string | undefined): Promise<void> {
  const phoneApiUrl = lanHost ? `http://${lanHost}:${API_PORT}` : LOOPBACK_API_URL;
  const listenAddress = lanHost ? '0.0.0.0' : '127.0.0.1';
  console.log(`Preview: http://localhost:${PREVIEW_PORT}   API: ${phoneApiUrl}`);
  await concurrently(
    [
      {
        name: 'api',
        command: `${POETRY_RUN} uvicorn dev.main:app --host ${listenAddress} --port ${API_PORT} --no-access-log --reload --reload-dir coincide --reload-dir dev`,
        env: lanHost ? { PUBLIC_URL: phoneApiUrl } : {},
      },
      {
        name: 'worker',
        command: `${POETRY_RUN} celery --quiet --app dev.worker worker --pool threads --without-gossip --without-mingle`,
      },
      { name: 'beat', command: `${POETRY_RUN} celery --quiet --app dev.worker beat` },
      {
        name: 'metro',
        command: `expo start --dev-client --scheme coincide ${lanHost ? '--lan' : '--localhost'}`,
        env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: phoneApiUrl },
      },
      {
        name: 'preview',
        command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`,
        env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: LOOPBACK_API_URL },
      },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
  ).result;
}

createEnvFileIfMissing();
prepareDatabase();
runProcesses(process.env.DEV_LAN_HOST).catch(() => process.exit(1));
