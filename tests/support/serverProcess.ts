import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const CLI = join(__dirname, '../../dist/server/cli.mjs');

/** Runs the built server on a free loopback port, with a data folder of its own. */
export async function startServerProcess(settings = {}, program = [CLI]) {
  const dataDir = mkdtempSync(join(tmpdir(), 'vehicle-log-'));
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir, DATABASE_URL: '', ...settings };
  const child = spawn(process.execPath, program, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => String(text).replace(/is at (\S+)/, (_, address) => resolve(address)));
    exited.then(() => reject(new Error('The server ended before it listened')));
  });
  const stop = async () => {
    child.kill('SIGKILL');
    await exited;
    rmSync(dataDir, { recursive: true, force: true });
  };
  return { url, env, pid: child.pid, stop };
}
