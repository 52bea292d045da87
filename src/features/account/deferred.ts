export { AccountCard } from './components/AccountCard';
export { SyncStarter } from './components/SyncStarter';
export { AccountRows } from './components/AccountRows';
export { UploadRetryButton } from './components/UploadRetryButton';
