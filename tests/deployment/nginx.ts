import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { json } from 'node:stream/consumers';
import { freePort, startProcess } from '../support/server-process';

const NAME = 'shop.test';

/** Runs the guide's own configuration on loopback, with only its name, ports and certificate changed. */
export async function startNginx(folder: string, serverUrl: string) {
  mkdirSync(folder, { recursive: true });
  const certify = `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=${NAME} -keyout privkey.pem -out fullchain.pem`;
  execFileSync('openssl', certify.split(' '), { cwd: folder, stdio: 'pipe' });

  const [plainPort, port] = [await freePort(), await freePort()];
  const guide = readFileSync('docs/going-online.md', 'utf8');
  const site = /```nginx\n(.*?)```/s
    .exec(guide)[1]
    .replaceAll('/etc/letsencrypt/live/shop.example.com', folder)
    .replaceAll('shop.example.com', NAME)
    .replace(/listen 80\b/, `listen 127.0.0.1:${plainPort}`)
    .replace(/listen 443\b/, `listen 127.0.0.1:${port}`)
    .replace('http://127.0.0.1:3000', serverUrl);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'scgi', 'uwsgi'].map(
    (use) => `${use}_temp_path ${use};`,
  );
  writeFileSync(
    `${folder}/nginx.conf`,
    `daemon off; master_process off; pid nginx.pid; events {} http { access_log off; ${scratch.join(' ')} ${site} }`,
  );

  /** Calls the API through the proxy, from one of this machine's loopback addresses. */
  const call = ({
    method = 'GET',
    path,
    body = undefined,
    token = undefined,
    from = '127.0.0.1',
    headers = {},
  }) =>
    new Promise<{ status: number; body }>((resolve, reject) => {
      const ca = readFileSync(`${folder}/fullchain.pem`);
      const sent = {
        ...headers,
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      };
      const options = {
        host: '127.0.0.1',
        port,
        servername: NAME,
        ca,
        localAddress: from,
        method,
        path,
        headers: sent,
      };
      request(options, async (reply) =>
        resolve({ status: reply.statusCode, body: await json(reply).catch(() => undefined) }),
      )
        .on('error', reject)
        .end(body && JSON.stringify(body));
    });

  const command = ['nginx', '-p', folder, '-c', 'nginx.conf', '-e', 'stderr'];
  const { stop } = await startProcess(
    command,
    {},
    async () => (await call({ path: '/health' })).status === 200,
  );
  return { url: `https://${NAME}:${port}`, plainPort, call, stop };
}
