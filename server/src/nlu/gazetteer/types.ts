import type { NamedLocation, RailLine } from '../../schemas/common.ts';

/** Text is taken for a name of this weight even when it is mistyped or reads like other words. */
export const WELL_KNOWN_WEIGHT = 0.5;

/** The weight of an alias: above any prominence, so that "changi" has one meaning. */
export const MAX_WEIGHT = 1.2;

export interface GazetteerEntry extends NamedLocation {
  // prettier-ignore
  kind:
    | 'stop' | 'station' | 'shuttleStop' | 'address' | 'town' | 'landmark' | 'mall' | 'hospital'
    | 'school' | 'park' | 'hawker' | 'building' | 'road';
  altNames: readonly string[];
  /** How widely the place is known, from 0 to 1. */
  prominence: number;
  /** For a stop, its road. */
  address?: string;
  /** The code of a stop or a station. */
  code?: string;
  /** The bus services that call at a stop. */
  serviceNos?: readonly string[];
  /** The rail lines that call at a station. */
  lines?: readonly RailLine[];
}

/** A place that some text can mean. */
export interface PlaceMatch {
  entry: GazetteerEntry;
  /** The prominence, adjusted for how well the text identifies the entry. */
  weight: number;
}

/** One way to write an entry's name. */
export interface IndexedName extends PlaceMatch {
  /** The canonical text of each token. */
  words: string[];
  key: string;
  /** The key with abbreviations as published, against which typos are counted. */
  typedKey: string;
}
