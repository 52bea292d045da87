export { AlertScheduler } from './AlertScheduler';
