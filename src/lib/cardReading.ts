export interface CardTrip {
  date: string;
  amountCents: number;
  kind: 'bus' | 'rail' | 'topup' | 'other';
}

export interface CardReading {
  cardKind: 'ezlink' | 'flashpay';
  balanceCents: number;
  expiry: string;
  readAt: string;
  trips: CardTrip[];
}

/** A reading that the user kept in the chat. It is never part of a request. */
export interface KeptReadingCard {
  type: 'cardReading';
  payload: CardReading;
  sourceTime: string;
  isEstimate: false;
}
