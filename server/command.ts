import type { ServerDb } from './database';

/** Something an operator runs as `vehicle-log NAME ARGUMENTS`. It returns the line to print. */
export type OperatorCommand = { usage: string; run: (db: ServerDb, args: string[]) => Promise<string> };
