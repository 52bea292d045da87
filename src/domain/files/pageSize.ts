/** In points. */
export type PageSize = { width: number; height: number };
export const PAGE_MARGIN = 42;

const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'DO', 'GT', 'PA', 'PH', 'PR', 'SV', 'VE'];

export const pageSizeOfRegion = (region: string | null): PageSize =>
  LETTER_REGIONS.includes(region ?? '') ? { width: 612, height: 792 } : { width: 595, height: 842 };
