import type { RailLine } from '../../../schemas/common.ts';
import { LINE_IDS } from '../lines.ts';
import type { Station } from '../stations.ts';
import { listLeadingLines, listNamedLines } from './alertLines.ts';
import { findLeadingStation, listSegmentStations } from './alertStations.ts';

/** Most severe first. */
const CONDITIONS = ['disruption', 'delay', 'minorDelay', 'resumed', 'notice'] as const;
type Condition = (typeof CONDITIONS)[number];

/** What one alert message says about one line. */
export interface LineReport {
  line: RailLine;
  condition: Condition;
  text: string;
  stations: Station[];
  towards?: Station;
  delayMinutes?: number;
  hasFreeBus: boolean;
  hasFreeShuttle: boolean;
}

interface Clause {
  text: string;
  lines: RailLine[];
  condition: Condition;
}

/** A time and a line code: "1811hrs: EWL", "8.45am: CCL" or "19:13-CCL". */
const HEADER_PATTERN =
  /\b\d{1,2}[.:]?\d\d ?(?:am|pm|hrs)? ?[:-] ?[A-Z]{2,5}(?: ?[/&,] ?[A-Z]{2,5})*\b/;
const SECTION_START_PATTERN = new RegExp(`(?=${HEADER_PATTERN.source})`);
const CLAUSE_BOUNDARY_PATTERN = /\. | while | but |, please /;

/** Advice names lines and segments that are alternatives, not affected ones. */
const ADVICE_PATTERN = /^free\b|\b(take(?! longer| (an )?additional)|use|consider|transfer)\b/i;
const ROAD_NOTICE_PATTERN = /\bdiver(t|sion)|\broad closure|\bbus services? \d/i;
const PLANNED_PATTERN =
  /\b(planned|reminder|service adjustments?)\b|\b(from|on) \d\d? (to \d\d? )?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;
const ALL_RESUMED_PATTERN = /\ball train services? (has |have )?resume/i;
const MINOR_DELAY_PATTERN = /\bminor delay/i;
const DELAY_MINUTES_PATTERN = /\b(\d{1,3}) ?min/i;
const FREE_BUS_PATTERN = /\bfree (regular|public|bus(?! shuttle))(?![^.]*\b(ceased|ended)\b)/i;
const FREE_SHUTTLE_PATTERN = /\bfree [^.]*\b(bridging|shuttle)(?![^.]*\b(ceased|ended)\b)/i;

/** The first match decides, so "service resumed after the disruption" is not a disruption. */
const CLAUSE_PATTERNS: [Condition, RegExp][] = [
  ['disruption', /\bno (train |LRT )?services?\b|\bservices? (is|are) (\w+ )?(not |un)available/i],
  ['minorDelay', /\b(progressively|slower|one track)\b/i],
  ['disruption', /\b(not|until|once) (\w+ ){0,3}(resumed|restored)\b/i],
  ['resumed', /\b(resumed|restored|cleared|ended|as usual|(?<!than )normal(ly)?)\b/i],
  ['disruption', /\b(major delay|suspended|disrupt)/i],
  ['delay', /\b(delay|additional|longer|services? affected)/i],
];

/** A clause is about the section's lines, unless it starts with another line or names just one. */
function listClauseLines(text: string, sectionLines: RailLine[]): RailLine[] {
  const leadingLines = listLeadingLines(text);
  if (leadingLines.length > 0) return leadingLines;
  const namedLines = listNamedLines(text).filter((line) => sectionLines.includes(line));
  return namedLines.length > 0 ? namedLines : sectionLines;
}

function listClauses(section: string, sectionLines: RailLine[]): Clause[] {
  return section.split(CLAUSE_BOUNDARY_PATTERN).flatMap((clause) => {
    const [text = ''] = clause.split(ADVICE_PATTERN);
    const condition = CLAUSE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
    return condition ? [{ text, condition, lines: listClauseLines(text, sectionLines) }] : [];
  });
}

function listSectionLines(section: string): RailLine[] {
  const header = HEADER_PATTERN.exec(section)?.[0];
  if (header) return listNamedLines(header);
  const [firstClause = ''] = section.split(CLAUSE_BOUNDARY_PATTERN);
  if (ROAD_NOTICE_PATTERN.test(firstClause)) return [];
  const namedLines = listNamedLines(firstClause);
  return namedLines.length === 0 && ALL_RESUMED_PATTERN.test(section) ? [...LINE_IDS] : namedLines;
}

function buildReport(line: RailLine, section: string, sectionClauses: Clause[]): LineReport {
  const clauses = sectionClauses
    .filter(({ lines }) => lines.includes(line))
    .map((clause) => ({ ...clause, stations: listSegmentStations(line, clause.text) }))
    .sort(
      (left, right) => CONDITIONS.indexOf(left.condition) - CONDITIONS.indexOf(right.condition),
    );
  const worstCondition = clauses[0]?.condition ?? 'notice';
  const segment = clauses.find(({ stations }) => stations.length > 0);
  // A delay that is given for another segment does not describe this one.
  const segmentClauses = clauses.filter(
    (clause) => clause === segment || clause.stations.length === 0,
  );
  const delayMinutes = DELAY_MINUTES_PATTERN.exec(
    segmentClauses.map(({ text }) => text).join(),
  )?.[1];
  return {
    line,
    // The operator's own label outranks the wording: closing one track of a loop is a minor delay.
    condition: MINOR_DELAY_PATTERN.test(section) ? 'minorDelay' : worstCondition,
    text: section,
    stations: segment?.stations ?? [],
    towards: findLeadingStation(line, segment?.text.split(/\btowards /i)[1] ?? ''),
    delayMinutes: delayMinutes ? Number(delayMinutes) : undefined,
    hasFreeBus: FREE_BUS_PATTERN.test(section),
    hasFreeShuttle: FREE_SHUTTLE_PATTERN.test(section),
  };
}

function parseSection(section: string): LineReport[] {
  const sectionLines = listSectionLines(section);
  if (sectionLines.length === 0) return [];
  const clauses = PLANNED_PATTERN.test(section) ? [] : listClauses(section, sectionLines);
  const lines = new Set([...sectionLines, ...clauses.flatMap((clause) => clause.lines)]);
  return Array.from(lines, (line) => buildReport(line, section, clauses));
}

/** Reads the free text of an alert. One message can have a section for each of several lines. */
export function parseAlertMessage(message: string): LineReport[] {
  const sections = message.replaceAll(/\s+/g, ' ').split(SECTION_START_PATTERN);
  return sections.flatMap((section) => parseSection(section.trim()));
}
