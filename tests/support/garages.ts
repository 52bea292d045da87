import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const GARAGE_SAMPLE = join(__dirname, '../../../shared/data/garages.geojson');

export const aFeature = (id, lat, lng, tags = {}) => ({
  type: 'Feature',
  id,
  properties: { shop: 'car_repair', ...tags },
  geometry: { type: 'Point', coordinates: [lng, lat] },
});

/** Invented garages in real towns. */
export const TOWN_GARAGES = [
  aFeature('node/1', 45.75, 4.85, {
    name: 'Atelier Léa',
    opening_hours: 'Mo-Fr 08:00-18:00; Su off',
    'addr:housenumber': '4',
    'addr:street': 'Rue des Essais',
    'addr:city': 'Lyon',
    'service:vehicle:brakes': 'yes',
    'service:vehicle:glass': 'no',
  }),
  aFeature('node/2', 45.76, 4.87, { name: 'Pneus du Parc', shop: 'tyres', opening_hours: '24/7' }),
  aFeature('node/3', 45.73, 4.81, { name: 'Contrôle Confluence', shop: undefined, amenity: 'vehicle_inspection' }),
  aFeature('node/4', 45.78, 4.83),
  aFeature('node/5', 48.14, 11.58, { name: 'Werkstatt Weiß', 'addr:city': 'München' }),
  aFeature('node/6', 51.77, 19.46, { name: 'Koło-Serwis' }),
  aFeature('node/7', 48.15, 11.55, { name: 'Lyon Motoren' }),
];

export function writeExport(content, folder = mkdtempSync(join(tmpdir(), 'garages-'))) {
  const file = join(folder, `${crypto.randomUUID()}.geojson`);
  writeFileSync(
    file,
    Array.isArray(content) ? JSON.stringify({ type: 'FeatureCollection', features: content }) : content,
  );
  return file;
}
