import concurrently from 'concurrently';
import getPort from 'get-port';
import { networkInterfaces } from 'node:os';
import { DEV_AUTH_SECRET, DEV_LOGINS } from './logins';
import { checkPostgres, ensureDatabase } from './postgres';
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

async function checkPort(setting: string, port: string): Promise<void> {
  if ((await getPort({ port: Number(port) })) !== Number(port)) {
    throw new Error(`Port ${port} is not free. Stop what uses it, or set ${setting} to another.`);
  }
}

function serverEnv(databaseUrl: string): Record<string, string> {
  return {
    NODE_ENV: 'development',
    DATABASE_URL: databaseUrl,
    PORT: serverPort,
    PUBLIC_URL: `http://localhost:${serverPort}`,
    AUTH_SECRET: DEV_AUTH_SECRET,
  };
}

async function prepare(): Promise<string> {
  await checkPort('PORT', serverPort);
  await checkPort('APP_PORT', appPort);
  await checkPostgres();
  return ensureDatabase('miradouro_dev', (address) => {
    console.log('Loading the sample data…');
    return runScript('dev/seed.ts', [], { env: serverEnv(address) });
  });
}

const databaseUrl = await prepare().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
printAddresses();

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'node --import tsx server/src/main.ts',
      env: serverEnv(databaseUrl),
    },
    {
      name: 'app',
      command: `npm run --silent app -w dev -- --port ${appPort}`,
      env: { EXPO_PUBLIC_SERVER_PORT: serverPort },
    },
  ],
  { cwd: PROJECT_ROOT, killOthersOn: ['failure', 'success'], prefixColors: ['yellow', 'cyan'] },
);
await result.catch(() => (process.exitCode = 1));
