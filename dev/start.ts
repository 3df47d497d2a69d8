import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';
import { DEV_AUTH_SECRET, DEV_LOGINS } from './logins';
import { ensureDatabase } from './postgres';
import { PROJECT_ROOT, runScript } from './scripts';

const serverPort = process.env.PORT ?? '3000';
const appPort = process.env.APP_PORT ?? '8081';

function printAddresses(): void {
  const network = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  const logins = Object.values(DEV_LOGINS).map(({ email, password }) => `${email} / ${password}`);
  console.log(`
  App     http://localhost:${appPort}
  Phone   ${network ? `http://${network.address}:${appPort} in a development build` : 'no network found'}
  API     http://localhost:${serverPort}/api/catalog
  Desk    http://localhost:${serverPort}/admin
          ${logins.join('\n          ')}

  Ctrl-C stops everything.
`);
}

const databaseUrl = await ensureDatabase('miradouro_dev').catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
const serverEnv = {
  NODE_ENV: 'development',
  DATABASE_URL: databaseUrl,
  PORT: serverPort,
  PUBLIC_URL: `http://localhost:${serverPort}`,
  AUTH_SECRET: DEV_AUTH_SECRET,
};

console.log('Preparing the development database…');
await runScript('dev/seed.ts', [], { env: serverEnv });
printAddresses();

const { result } = concurrently(
  [
    { name: 'server', command: 'node --import tsx server/src/main.ts', env: serverEnv },
    {
      name: 'app',
      command: `npm run --silent app -w dev -- --port ${appPort}`,
      env: { EXPO_PUBLIC_SERVER_PORT: serverPort },
    },
  ],
  { cwd: PROJECT_ROOT, killOthersOn: ['failure', 'success'], prefixColors: ['yellow', 'cyan'] },
);
await result.catch(() => (process.exitCode = 1));
