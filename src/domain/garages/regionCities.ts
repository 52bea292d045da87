import type { Place } from './geo';

type City = [name: string, lat: number, lng: number];

// Bundled, so that the map has a centre without a connection.
const CITIES: Record<string, City> = {
  AE: ['Dubai', 25.2, 55.27],
  AO: ['Luanda', -8.84, 13.23],
  AR: ['Buenos Aires', -34.6, -58.38],
  AT: ['Wien', 48.21, 16.37],
  AU: ['Sydney', -33.87, 151.21],
  BE: ['Bruxelles', 50.85, 4.35],
  BR: ['São Paulo', -23.55, -46.63],
  CA: ['Toronto', 43.65, -79.38],
  CH: ['Zürich', 47.37, 8.54],
  CL: ['Santiago', -33.45, -70.67],
  CO: ['Bogotá', 4.61, -74.08],
  CZ: ['Praha', 50.08, 14.44],
  DE: ['Berlin', 52.52, 13.4],
  DK: ['København', 55.68, 12.57],
  DZ: ['Alger', 36.75, 3.06],
  ES: ['Madrid', 40.42, -3.7],
  FI: ['Helsinki', 60.17, 24.94],
  FR: ['Paris', 48.86, 2.35],
  GB: ['London', 51.51, -0.13],
  GR: ['Athína', 37.98, 23.73],
  HU: ['Budapest', 47.5, 19.04],
  IE: ['Dublin', 53.35, -6.26],
  IN: ['Delhi', 28.65, 77.23],
  IT: ['Roma', 41.89, 12.48],
  JP: ['Tokyo', 35.68, 139.69],
  KE: ['Nairobi', -1.29, 36.82],
  LI: ['Vaduz', 47.14, 9.52],
  LU: ['Luxembourg', 49.61, 6.13],
  MA: ['Casablanca', 33.59, -7.61],
  MX: ['Ciudad de México', 19.43, -99.13],
  NG: ['Lagos', 6.45, 3.39],
  NL: ['Amsterdam', 52.37, 4.9],
  NO: ['Oslo', 59.91, 10.75],
  NZ: ['Auckland', -36.85, 174.76],
  PE: ['Lima', -12.05, -77.04],
  PH: ['Manila', 14.6, 120.98],
  PL: ['Warszawa', 52.23, 21.01],
  PT: ['Lisboa', 38.72, -9.14],
  RO: ['București', 44.43, 26.1],
  SE: ['Stockholm', 59.33, 18.07],
  SG: ['Singapore', 1.29, 103.85],
  TN: ['Tunis', 36.81, 10.18],
  TR: ['İstanbul', 41.01, 28.98],
  US: ['New York', 40.71, -74.01],
  ZA: ['Johannesburg', -26.2, 28.04],
};

export function cityOfRegion(region: string | null): Place | null {
  const city = CITIES[region ?? ''];
  return city ? { name: city[0], lat: city[1], lng: city[2] } : null;
}

/** For a region that isn't listed: `Asia/Kuala_Lumpur` names a city that the server can find. */
export const cityOfTimeZone = (zone: string) => /\/([A-Za-z_-]+)$/.exec(zone)?.[1]?.replace(/_/g, ' ');

export const LAST_RESORT: Place = { name: 'Greenwich', lat: 51.48, lng: 0 };
