import { execa } from 'execa';
import getPort from 'get-port';
import { chmod, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import which from 'which';
import { PROJECT_ROOT } from '../scripts';
import { call, type Endpoint } from './http';

export interface Proxy extends Endpoint {
  plainOrigin: string;
  /** Holds the logs and the cache. Files in its `static` folder are served under `/static/`. */
  folder: string;
  stop: () => Promise<void>;
}

export function nginxPath(): string | null {
  return which.sync('nginx', { nothrow: true, path: `${process.env.PATH}:/usr/sbin` });
}

async function makeCertificate(folder: string): Promise<Buffer> {
  await execa({ cwd: folder })`openssl req -x509 -nodes -days 2 -subj /CN=localhost
    -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -addext subjectAltName=IP:127.0.0.1
    -keyout privkey.pem -out fullchain.pem`;
  return readFile(join(folder, 'fullchain.pem'));
}

/** The deployed configuration, with its files in `folder` and its addresses on loopback. */
async function relocate(folder: string, ports: number[], upstreams: string[]): Promise<string> {
  const [plainPort, securePort] = ports;
  const unusedFolders = ['fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${folder}/${name};`,
  );
  return (await readFile(join(PROJECT_ROOT, 'deploy/nginx.conf'), 'utf8'))
    .replace(/\/(run|var\/log\/nginx|var\/lib\/nginx|etc\/letsencrypt\/live\/[^/]+)(?=\/)/g, folder)
    .replace(/listen \[::\].*/g, '')
    .replace('listen 80', `listen 127.0.0.1:${plainPort}`)
    .replace('listen 443', `listen 127.0.0.1:${securePort}`)
    .replace(/server 127\.0\.0\.1:300(\d)(.*)/g, (_line, position: string, rest: string) => {
      const upstream = upstreams[Number(position) - 1];
      return upstream ? `server ${new URL(upstream).host}${rest}` : '';
    })
    .replace('http {', `http { ${unusedFolders.join(' ')}`)
    .replace('location / {', `location /static/ { root ${folder}; } location / {`);
}

/** Runs `deploy/nginx.conf` in front of one or two server processes, given by their origins. */
export async function startNginx(upstreams: string[]): Promise<Proxy> {
  const program = nginxPath();
  if (!program) throw new Error('nginx is not installed.');
  const folder = await mkdtemp(join(tmpdir(), 'miradouro-nginx-'));
  // Started by root, the workers run as another user.
  await chmod(folder, 0o755);
  await mkdir(join(folder, 'static'));
  const ports = [await getPort(), await getPort()];
  const configuration = join(folder, 'nginx.conf');
  await writeFile(configuration, await relocate(folder, ports, upstreams));
  const endpoint = { origin: `https://127.0.0.1:${ports[1]}`, ca: await makeCertificate(folder) };
  const plainOrigin = `http://127.0.0.1:${ports[0]}`;

  const nginx = execa(program, ['-c', configuration, '-e', 'stderr', '-g', 'daemon off;'], {
    reject: false,
  });
  while (!(await call({ origin: plainOrigin }, '/').catch(() => null))) {
    if (nginx.exitCode !== null) throw new Error(`nginx stopped:\n${(await nginx).stderr}`);
    await sleep(50);
  }
  return {
    ...endpoint,
    plainOrigin,
    folder,
    stop: async () => {
      nginx.kill();
      await nginx;
      await rm(folder, { recursive: true });
    },
  };
}
