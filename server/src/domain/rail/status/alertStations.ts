import { distance as getEditDistance } from 'fastest-levenshtein';
import type { RailLine } from '../../../schemas/common.ts';
import type { Station } from '../stations.ts';
import { findTrackPath, listLineTracks } from '../tracks.ts';

/** Alerts contain misspelled names: "Bungkok", "Dhoby Gaut". */
const MAX_TYPO_COUNT = 1;
const MAX_NAME_WORD_COUNT = 4;

/** Finds the station of `line` whose name starts `text`, preferring the longest name. */
export function findLeadingStation(line: RailLine, text: string): Station | undefined {
  const stations = listLineTracks(line).flatMap((track) => track.stations);
  const words = text.toLowerCase().match(/\b[a-z-]+\b/g) ?? [];
  for (let wordCount = MAX_NAME_WORD_COUNT; wordCount > 0; wordCount--) {
    const name = words.slice(0, wordCount).join(' ');
    const station = stations.find(
      (candidate) => getEditDistance(candidate.name.toLowerCase(), name) <= MAX_TYPO_COUNT,
    );
    if (station) return station;
  }
  return undefined;
}

/** LRT alerts count along a loop in station-number order; MRT alerts mean the shorter way round. */
function listStationsBetween(line: RailLine, from: Station, to: Station): Station[] {
  const tracks = listLineTracks(line).map((track) =>
    line.endsWith('LRT') ? { ...track, stations: track.stations.slice(0, -1) } : track,
  );
  return findTrackPath(tracks, from, to, () => 1)?.stations ?? [];
}

/** Reads "between A and B" or "from A to B". The result is empty when `text` has neither. */
export function listSegmentStations(line: RailLine, text: string): Station[] {
  const [, fromText = '', toText = ''] =
    /\b(?:between|from) (.+?) (?:and|to|&) (.+)/i.exec(text) ?? [];
  const from = findLeadingStation(line, fromText);
  const to = findLeadingStation(line, toText);
  return from && to ? listStationsBetween(line, from, to) : [];
}
