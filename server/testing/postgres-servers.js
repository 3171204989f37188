import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { skipWithout } from './needs.js';

const run = promisify(execFile);
const [VERSIONS, PGBOUNCER] = ['/usr/lib/postgresql', '/usr/sbin/pgbouncer'];

export const needsPostgresPrograms = () => ({
  skip: skipWithout(
    existsSync(VERSIONS) && existsSync(PGBOUNCER),
    "Debian's postgresql and pgbouncer",
  ),
});

/** Neither program runs as root. */
async function unprivileged() {
  if (process.getuid() !== 0) return {};
  const idOf = async (flag) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a program, and gives a way to stop it once it has logged `ready`. */
function startProgram(program, args, options, ready) {
  const child = spawn(program, args, options);
  const closed = once(child, 'close');
  let log = '';
  return new Promise((resolve, reject) => {
    const stop = () => child.kill('SIGQUIT') && closed;
    child.stderr.on('data', (text) => (log += text).includes(ready) && resolve(stop));
    closed.then(() => reject(new Error(`${program} did not start:\n${log}`)));
  });
}

/**
 * A PostgreSQL that offers TLS at `port`, and a PgBouncer without TLS before it at `poolerPort`.
 * `rootCert` is its own certificate, for `localhost`, and `otherCert` a stranger's. `rules` come
 * first in pg_hba.conf.
 */
export async function startPostgresServers(rules) {
  const folder = await mkdtemp(path.join(tmpdir(), 'tracker-postgres-'));
  const options = { cwd: folder, ...(await unprivileged()) };
  if (options.uid) await chown(folder, options.uid, options.gid);
  const at = (name) => path.join(folder, name);
  const bin = (name) => path.join(VERSIONS, readdirSync(VERSIONS).sort().at(-1), 'bin', name);

  for (const name of ['server', 'other']) {
    const key = `-newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout ${name}.key`;
    const subject = '-subj /CN=localhost -addext subjectAltName=DNS:localhost';
    await run('openssl', `req -x509 ${key} ${subject} -out ${name}.crt`.split(' '), options);
  }
  await run(
    bin('initdb'),
    '-D data -U postgres -A trust -E UTF8 -N --locale=C'.split(' '),
    options,
  );
  await writeFile(at('data/pg_hba.conf'), [...rules, 'host all all 127.0.0.1/32 trust'].join('\n'));

  const port = await freePort();
  const settings = [
    ...[`port=${port}`, 'listen_addresses=127.0.0.1', 'unix_socket_directories=', 'fsync=off'],
    ...['ssl=on', `ssl_cert_file=${at('server.crt')}`, `ssl_key_file=${at('server.key')}`],
  ];
  const args = ['-D', 'data', ...settings.map((setting) => `--${setting}`)];
  const stopPostgres = await startProgram(bin('postgres'), args, options, 'ready to accept');

  const poolerPort = await freePort();
  const pooling = [
    ...['[databases]', `* = host=127.0.0.1 port=${port} user=postgres`, '[pgbouncer]'],
    ...['listen_addr = 127.0.0.1', `listen_port = ${poolerPort}`, 'unix_socket_dir ='],
    ...['auth_type = any', 'pool_mode = transaction'],
  ];
  await writeFile(at('pgbouncer.ini'), pooling.join('\n'));
  const stopPooler = await startProgram(PGBOUNCER, ['pgbouncer.ini'], options, 'process up');

  return {
    ...{ port, poolerPort, rootCert: at('server.crt'), otherCert: at('other.crt') },
    async close() {
      await Promise.all([stopPooler(), stopPostgres()]);
      await rm(folder, { recursive: true });
    },
  };
}
