export { AccountCard } from './components/AccountCard';
export { SyncStarter } from './components/SyncStarter';
export { AccountRows } from './components/AccountRows';
export { SignInOptions } from './components/SignInOptions';
export { SyncNotice } from './components/SyncNotice';
export { UploadRetryButton } from './components/UploadRetryButton';
