import { STATIONS, type Station } from '../../src/domain/rail/stations.ts';
import type { OsmTags } from '../../src/importer/osm/osmSource.ts';
import { METERS_PER_DEGREE } from '../../src/lib/geo.ts';
import type { OsmFeature } from './featureOsmSource.ts';
import { SAMPLE_PLACE_GROUPS } from './namedPlaces.ts';

const FIRST_AMENITY_DISTANCE_METERS = 60;
const AMENITY_SPACING_METERS = 15;
const GOLDEN_ANGLE_RADIANS = 2.4;

// prettier-ignore
const TOWN_STATION_NAMES = new Set([
  'Ang Mo Kio', 'Bedok', 'Bishan', 'Boon Lay', 'Bugis', 'Bukit Batok', 'Bukit Panjang', 'Chinatown',
  'Choa Chu Kang', 'Clementi', 'HarbourFront', 'Hougang', 'Jurong East', 'Marine Parade', 'Orchard',
  'Pasir Ris', 'Paya Lebar', 'Punggol', 'Queenstown', 'Sembawang', 'Sengkang', 'Serangoon',
  'Tampines', 'Toa Payoh', 'Woodlands', 'Yishun',
]);

/** An invented business, named after its station. */
type Amenity = [name: string, nameZh: string, tags: OsmTags];

const STATION_AMENITIES: Amenity[] = [
  ['Chicken Rice', '鸡饭', { amenity: 'restaurant', cuisine: 'chinese' }],
  ['Prata Corner', '印度煎饼', { amenity: 'restaurant', cuisine: 'indian', 'diet:halal': 'yes' }],
  ['Kopitiam', '咖啡店', { amenity: 'food_court' }],
  ['Family Clinic', '家庭诊所', { amenity: 'clinic' }],
  ['Minimart', '便利店', { shop: 'convenience' }],
];

const TOWN_AMENITIES: Amenity[] = [
  ['Coffee Roasters', '咖啡馆', { amenity: 'cafe' }],
  ['Bubble Tea', '奶茶', { amenity: 'cafe' }],
  ['Supermarket', '超市', { shop: 'supermarket' }],
  ['Pharmacy', '药房', { amenity: 'pharmacy' }],
  ['Dental Surgery', '牙科诊所', { amenity: 'dentist' }],
  ['Savings Bank', '银行', { amenity: 'bank' }],
  ['Post Office', '邮局', { amenity: 'post_office' }],
  ['Police Post', '警岗', { amenity: 'police' }],
  ['Fitness Studio', '健身房', { leisure: 'fitness_centre' }],
  ['Petrol Kiosk', '加油站', { amenity: 'fuel' }],
  ['Community Club', '民众俱乐部', { amenity: 'community_centre' }],
  ['Bookshop', '书店', { shop: 'books' }],
];

function createPoint(lat: number, lng: number, tags: OsmTags): OsmFeature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: tags,
  };
}

/** Places the station's amenities on a spiral around it, so that their distances differ. */
function listStationFeatures({ name, nameZh, lat, lng }: Station): OsmFeature[] {
  const isTown = TOWN_STATION_NAMES.has(name);
  const amenities = isTown ? [...STATION_AMENITIES, ...TOWN_AMENITIES] : STATION_AMENITIES;
  const businessTags = amenities.map(([suffix, suffixZh, tags]) => ({
    ...tags,
    name: `${name} ${suffix}`,
    'name:zh': nameZh + suffixZh,
  }));
  const features = [{ amenity: 'toilets' }, { amenity: 'atm' }, ...businessTags].map(
    (tags, index) => {
      const radiusDegrees =
        (FIRST_AMENITY_DISTANCE_METERS + index * AMENITY_SPACING_METERS) / METERS_PER_DEGREE;
      const angle = index * GOLDEN_ANGLE_RADIANS;
      const addressTags = { ...tags, 'addr:street': `${name} Station Square` };
      return createPoint(
        lat + radiusDegrees * Math.sin(angle),
        lng + radiusDegrees * Math.cos(angle),
        addressTags,
      );
    },
  );
  return isTown ? [createPoint(lat, lng, { place: 'suburb', name }), ...features] : features;
}

export function listPlaceFeatures(): OsmFeature[] {
  const namedFeatures = SAMPLE_PLACE_GROUPS.flatMap(({ tags, places }) =>
    places.map(([name, nameZh, lat, lng]) =>
      createPoint(lat, lng, { ...tags, name, 'name:zh': nameZh }),
    ),
  );
  return [...namedFeatures, ...STATIONS.flatMap(listStationFeatures)];
}
