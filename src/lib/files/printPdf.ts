import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN, type PageSize } from '@/domain/files/pageSize';

import { takeCached } from './fileStorage';

export async function printPdf(html: string, { width, height }: PageSize): Promise<Uint8Array> {
  // iOS takes its margins from here; Android takes them from the page's own style.
  const margins = { top: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN, right: PAGE_MARGIN };
  return takeCached((await printToFileAsync({ html, width, height, margins })).uri);
}
