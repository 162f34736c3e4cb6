import type { TFunction } from 'i18next';

import type { Eta } from './eta';
import type { ServiceArrivals, UpcomingBus } from './serviceArrivals';

type Translate = TFunction<'arrivals'>;

export const EMPTY_VALUE = '–';

/** Returns "Arr", "3" or "08:14". */
export function formatEta(eta: Eta, t: Translate): string {
  switch (eta.kind) {
    case 'arriving':
      return t('arriving');
    case 'minutes':
      return String(eta.minutes);
    case 'clockTime':
      return eta.time;
  }
}

/** Returns "Arr", "3 min" or "08:14". */
export function formatEtaWithUnit(eta: Eta, t: Translate): string {
  return eta.kind === 'minutes' ? `${eta.minutes} ${t('minuteUnit')}` : formatEta(eta, t);
}

export function formatDestination(
  { endsHere, destinationNames }: ServiceArrivals,
  t: Translate,
): string {
  return endsHere ? t('endsHere') : t('destination', { name: destinationNames.join(' / ') });
}

export function describeEta(eta: Eta, t: Translate): string {
  switch (eta.kind) {
    case 'arriving':
      return t('spokenEta.arriving');
    case 'minutes':
      return t('spokenEta.minutes', { count: eta.minutes });
    case 'clockTime':
      return t('spokenEta.clockTime', { time: eta.time });
  }
}

/** Returns the screen-reader text of a bus, with every abbreviation and symbol spelled out. */
export function describeBus(bus: UpcomingBus, t: Translate): string {
  const parts = [
    describeEta(bus.eta, t),
    !bus.isLive && t('scheduled'),
    t('destination', { name: bus.destinationName }),
    bus.visitNumber > 1 && t('secondVisit'),
    bus.isLive && bus.load && t(`loadDescription.${bus.load}`),
    bus.deck && t(`deckDescription.${bus.deck}`),
    bus.wheelchair && t('wheelchair'),
  ];
  return parts.filter(Boolean).join(', ');
}
