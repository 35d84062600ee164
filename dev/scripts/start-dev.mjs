// Prepares the dev database, then runs the API, worker, Metro and preview until interrupted.
// Arguments are passed to `python -m dev prepare`: --reset or --empty.
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import which from 'which';

const { API_PORT = '8000', PREVIEW_PORT = '5173', METRO_PORT = '8081' } = process.env;
const DEV_COMMAND = 'poetry -C server run python -m dev';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

if (!which.sync('poetry', { nothrow: true })) {
  exitWithError('Poetry is not on PATH. See "What you need" in README.md.');
}
if (!existsSync('server/.venv')) {
  exitWithError('The server packages are not installed. Run `poetry -C server install`.');
}

const [program, ...devArguments] = DEV_COMMAND.split(' ');
const preparation = spawnSync(program, [...devArguments, 'prepare', ...process.argv.slice(2)], {
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
  Preview  http://127.0.0.1:${PREVIEW_PORT}
  API      http://127.0.0.1:${API_PORT}
  Metro    http://127.0.0.1:${METRO_PORT}
`);

concurrently(
  [
    { name: 'api', command: `${DEV_COMMAND} serve --reload` },
    { name: 'worker', command: `${DEV_COMMAND} work` },
    { name: 'metro', command: `react-native start --no-interactive --port ${METRO_PORT}` },
    { name: 'preview', command: 'vite' },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
).result.catch(() => process.exit(1));
