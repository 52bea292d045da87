import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const ENVIRONMENT = {
  ...process.env,
  PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Ends this script if the command fails. */
export function run(command, environment) {
  console.log(`> ${command}`);
  const { status } = spawnSync(command, {
    cwd: ROOT,
    shell: true,
    stdio: 'inherit',
    env: { ...ENVIRONMENT, ...environment },
  });
  if (status !== 0) process.exit(status ?? 1);
}

export const filesUnder = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];

/** Does the work unless the stamp file shows that it was done for the same inputs. */
export async function unlessFresh(stampFile, inputs, work, settings = '') {
  const hash = createHash('sha256').update(settings);
  for (const file of inputs.flatMap((input) => filesUnder(join(ROOT, input))))
    hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  const [stamp, digest] = [join(ROOT, stampFile), hash.digest('hex')];
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await work();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}
