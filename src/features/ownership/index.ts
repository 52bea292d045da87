export { openOwnership } from './openOwnership';
