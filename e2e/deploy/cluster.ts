import { execa } from 'execa';
import getPort from 'get-port';
import { chown, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps `initdb` and `pg_ctl` off the PATH. */
async function pathWithPostgres() {
  const versions = await readdir(DEBIAN_VERSIONS).catch(() => []);
  return [...versions.map((name) => join(DEBIAN_VERSIONS, name, 'bin')), process.env.PATH].join(
    ':',
  );
}

/** PostgreSQL refuses to run as root. */
async function clusterOwner() {
  if (process.getuid() !== 0) return {};
  const idOf = async (flag) => Number((await execa('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A PostgreSQL server of the test's own, in a temporary folder, that it may crash. */
export async function startCluster() {
  const folder = await mkdtemp(join(tmpdir(), 'miradouro-postgres-'));
  const owner = await clusterOwner();
  if (owner.uid) await chown(folder, owner.uid, owner.gid);
  const PATH = await pathWithPostgres();
  const port = await getPort();
  const data = join(folder, 'data');
  const run = execa({ ...owner, cwd: folder, env: { PATH } });
  const options = `-p ${port} -h 127.0.0.1 -k ${folder}`;
  const start = () => run`pg_ctl start -D ${data} --wait --log log --options ${options}`;
  const crash = () => run`pg_ctl stop -D ${data} --wait --mode immediate`;

  await run`initdb -D ${data} --username postgres --auth trust --encoding UTF8 --no-locale --no-sync`;
  await start();
  return {
    PATH,
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: async () => {
      await Promise.allSettled([crash()]);
      await rm(folder, { recursive: true });
    },
  };
}
