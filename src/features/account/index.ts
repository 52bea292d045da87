import type { ReactNode } from 'react';

export const AccountCard = (): ReactNode => null;
export const AccountRows = (): ReactNode => null;
export const SignInOptions = (): ReactNode => null;
export const SyncNotice = (): ReactNode => null;
export const UploadMark = (_: { attachmentId: string }): ReactNode => null;
export const AccountKeeper = (): ReactNode => null;
