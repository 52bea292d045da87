import { router } from 'expo-router';

import type { StoredFile } from '@/db/commands/attachments';

export type ShownFile = Pick<StoredFile, 'id' | 'fileType' | 'name'>;

export const openFile = ({ id, fileType, name }: ShownFile) =>
  router.push({ pathname: '/file', params: { id, fileType, name } });
