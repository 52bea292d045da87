/** In points. */
export type Paper = { width: number; height: number };
export const PAGE_MARGIN = 42;

const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'DO', 'GT', 'PA', 'PH', 'PR', 'SV', 'VE'];

export const paperOfRegion = (region: string | null): Paper =>
  LETTER_REGIONS.includes(region ?? '') ? { width: 612, height: 792 } : { width: 595, height: 842 };
