import type { OperatorCommand } from '../command';
import { loadGarages } from './load';

export { garageRoutes } from './routes';

export const garageCommands: Record<string, OperatorCommand> = { 'load-garages': loadGarages };
