import type { CardReadErrorKind, CardReading } from '../../src/lib/cardReading';
import type { CardReader } from '../../src/services/cardReader/cardReader';
import { serverClock } from '../serverStatus';
import { findPreviewParameter } from './previewParameters';
import { simulateDelay } from './simulateDelay';

const TAP_DELAY_MS = 2000;
const PHONE_ERRORS: CardReadErrorKind[] = ['unsupported', 'disabled'];
const READ_ERRORS: CardReadErrorKind[] = ['unrecognized', 'timeout', 'cancelled'];
const READING_VARIANTS: Record<string, Partial<CardReading>> = {
  partial: { cardKind: 'flashpay', balanceCents: -125, hasAllTrips: false },
  expired: { balanceCents: 500, expiry: '2024-03-31', trips: [] },
};

function buildSampleReading(): CardReading {
  const getPastTime = (hours: number): string =>
    new Date(serverClock.now() - hours * 3_600_000).toISOString();

  return {
    cardKind: 'ezlink',
    balanceCents: 2346,
    expiry: '2031-06-30',
    readAt: getPastTime(0),
    hasAllTrips: true,
    trips: [
      { kind: 'bus', date: getPastTime(0.6), amountCents: -128, serviceNo: '30' },
      {
        kind: 'rail',
        date: getPastTime(13.7),
        amountCents: -202,
        stationCodes: { from: 'BFT', to: 'CGA' },
      },
      { kind: 'topup', date: getPastTime(14.4), amountCents: 2000 },
      { kind: 'other', date: getPastTime(19.9), amountCents: -450 },
      { kind: 'other', date: getPastTime(40.2) },
      { kind: 'bus', date: getPastTime(48.3), amountCents: 64, serviceNo: '196' },
    ],
  };
}

/** Simulates a tap. `?card=` selects an error kind or a key of `READING_VARIANTS`. */
export const browserCardReader: CardReader = {
  async readCard() {
    const scenario = findPreviewParameter('card') ?? '';
    const phoneError = PHONE_ERRORS.find((kind) => kind === scenario);
    if (phoneError) return { status: phoneError };

    await simulateDelay(TAP_DELAY_MS);
    const readError = READ_ERRORS.find((kind) => kind === scenario);
    if (readError) return { status: readError };
    return {
      status: 'success',
      reading: { ...buildSampleReading(), ...READING_VARIANTS[scenario] },
    };
  },
  openSettings: async () => alert('A phone opens its NFC settings here.'),
};
