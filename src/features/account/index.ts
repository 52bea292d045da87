export { AccountCard } from './components/AccountCard';
export { AccountKeeper } from './components/AccountKeeper';
export { AccountRows } from './components/AccountRows';
export { SignInOptions } from './components/SignInOptions';
export { SyncNotice } from './components/SyncNotice';
export { UploadMark } from './components/UploadMark';
