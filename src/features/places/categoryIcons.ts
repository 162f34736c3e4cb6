import type { IconName } from '../../components/ui';
import type { PlaceCategory } from '../../lib/apiSchema.generated';

export const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  food: 'restaurant-outline',
  hawker: 'restaurant-outline',
  cafe: 'cafe-outline',
  mall: 'bag-handle-outline',
  supermarket: 'cart-outline',
  convenience: 'storefront-outline',
  atm: 'cash-outline',
  bank: 'business-outline',
  toilet: 'body-outline',
  pharmacy: 'bandage-outline',
  clinic: 'medkit-outline',
  hospital: 'medkit-outline',
  petrol: 'car-outline',
  postOffice: 'mail-outline',
  library: 'library-outline',
  park: 'leaf-outline',
  police: 'shield-outline',
  worship: 'people-outline',
  hotel: 'bed-outline',
  gym: 'barbell-outline',
  school: 'school-outline',
  shop: 'storefront-outline',
  station: 'subway-outline',
  busStop: 'bus-outline',
};
