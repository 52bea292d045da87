import type { FastifyPluginAsync } from 'fastify';
import type { Migration } from 'kysely';

import type { OperatorCommand } from '../command';
import type { ServerDb } from '../database';

export type GarageTables = object;
export const garageMigrations: Record<string, Migration> = {};
export const garageCommands: Record<string, OperatorCommand> = {};
export const garageRoutes: FastifyPluginAsync<{ db: ServerDb }> = async () => undefined;
