#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { resetCodeCommand } from './accounts/passwords';
import { buildServer } from './app';
import type { OperatorCommand } from './command';
import { openServerDb } from './database';
import { garageCommands } from './garages';
import { readSettings } from './settings';

const COMMANDS: Record<string, OperatorCommand> = { 'reset-code': resetCodeCommand, ...garageCommands };

async function main([name, ...args]: string[]) {
  const settings = readSettings(process.env);
  if (!name) {
    const app = await buildServer(settings, fileURLToPath(new URL('../web', import.meta.url)));
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
    return `Vehicle Log is at ${await app.listen({ host: settings.HOST, port: settings.PORT })}`;
  }

  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (!command)
    throw new Error(
      ['Usage: vehicle-log', ...Object.values(COMMANDS).map(({ usage }) => `       vehicle-log ${usage}`)].join('\n'),
    );
  const db = await openServerDb(settings);
  return command.run(db, args).finally(() => db.destroy());
}

main(process.argv.slice(2)).then(console.log, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
