export { LineBadge } from './LineBadge';
export { ServiceBadge } from './ServiceBadge';
export { StationCodeBadge } from './StationCodeBadge';
