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

function getPastTime(daysAgo: number, clockTime: string): string {
  const date = new Date(serverClock.now() - daysAgo * 86_400_000).toISOString().slice(0, 10);
  return `${date}T${clockTime}:00+08:00`;
}

function buildSampleReading(): CardReading {
  return {
    cardKind: 'ezlink',
    balanceCents: 2346,
    expiry: '2031-06-30',
    readAt: new Date(serverClock.now()).toISOString(),
    hasAllTrips: true,
    trips: [
      { kind: 'bus', date: getPastTime(1, '18:52'), amountCents: -128, serviceNo: '30' },
      {
        kind: 'rail',
        date: getPastTime(1, '18:28'),
        amountCents: -202,
        stationCodes: { from: 'BFT', to: 'CGA' },
      },
      { kind: 'topup', date: getPastTime(1, '17:46'), amountCents: 2000 },
      { kind: 'other', date: getPastTime(2, '12:16'), amountCents: -450 },
      { kind: 'other', date: getPastTime(2, '09:58') },
      { kind: 'bus', date: getPastTime(2, '07:52'), amountCents: 64, serviceNo: '196' },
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
