import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Agent, setGlobalDispatcher } from 'undici';
import { vi } from 'vitest';
import { freePort, projectRoot, run } from '../support/builtServer';

const makeCertificate =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=chulgo -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem';

const tempPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
  kind => `${kind}_temp_path ${kind};`,
);

/** Runs the example file with only its ports and paths changed, and makes `fetch` trust its certificate. */
export async function startNginx([first, second]) {
  const folder = await mkdtemp(join(tmpdir(), 'chulgo-nginx-'));
  // Under root, the workers run as another user.
  await chmod(folder, 0o755);
  const port = await freePort();
  await run('openssl', makeCertificate.split(' '), { cwd: folder });
  const ca = await readFile(join(folder, 'fullchain.pem'));
  setGlobalDispatcher(new Agent({ connect: { ca } }));

  const site = (await readFile(join(projectRoot, 'deploy/nginx.conf'), 'utf8'))
    .replace(':3001 ', `:${first.port} `)
    .replace(':3002 ', `:${second.port} `)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll(/\/etc\/chulgo|\/var\/log\/nginx/g, folder);
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; pid nginx.pid; events {} http { ${tempPaths.join(
      ' ',
    )}\n${site} }`,
  );
  const nginx = spawn(
    'nginx',
    ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'],
    {
      env: { PATH: `${process.env.PATH}:/usr/sbin` },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  await once(nginx, 'spawn').catch(() => {
    throw new Error('These tests need nginx on PATH');
  });
  const exited = once(nginx, 'exit');
  const url = `https://127.0.0.1:${port}`;
  await vi.waitFor(() => fetch(`${url}/health/ready`), 20_000);
  return {
    url,
    accessLog: () => readFile(join(folder, 'chulgo.access.log'), 'utf8'),
    async stop() {
      nginx.kill();
      await exited;
      await rm(folder, { recursive: true });
    },
  };
}
