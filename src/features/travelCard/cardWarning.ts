import type { CardReading } from '../../lib/cardReading';

type CardWarning = 'expired' | 'lowBalance';

const LOW_BALANCE_CENTS = 500;

export function findCardWarning(reading: CardReading, nowMs: number): CardWarning | undefined {
  if (nowMs > Date.parse(`${reading.expiry}T23:59:59.999+08:00`)) return 'expired';
  return reading.balanceCents < LOW_BALANCE_CENTS ? 'lowBalance' : undefined;
}
