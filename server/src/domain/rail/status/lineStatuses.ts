import type { AlertSegment, TrainAlerts } from '../../../feeds/dataMall/trainAlerts.ts';
import type { RailLine } from '../../../schemas/common.ts';
import type { StationName } from '../../../schemas/station.ts';
import type { LineStatus } from '../../../schemas/trainStatus.ts';
import { LINE_IDS } from '../lines.ts';
import { findStation, getCodeOnLine, getStationName, type Station } from '../stations.ts';
import { listNamedLines } from './alertLines.ts';
import { parseAlertMessage, type LineReport } from './alertMessages.ts';
import { findLeadingStation } from './alertStations.ts';

interface Incident {
  status: 'disrupted' | 'delayed';
  stations: Station[];
  towards?: Station;
}

export function createLineStatus(line: RailLine, status: LineStatus['status']): LineStatus {
  return {
    line,
    status,
    affectedStations: [],
    towards: null,
    delayMin: null,
    message: null,
    hasFreeBus: false,
    hasFreeShuttle: false,
    notices: [],
    opensAtIso: null,
  };
}

function listStations({ stationCodes }: AlertSegment): Station[] {
  return stationCodes.flatMap((code) => findStation(code) ?? []);
}

/** The LRT line codes are unconfirmed, so the stations decide when the code is not recognized. */
function isOnLine(segment: AlertSegment, line: RailLine): boolean {
  const namedLines = listNamedLines(segment.lineCode);
  if (namedLines.length > 0) return namedLines.includes(line);
  return segment.stationCodes.every((code) => findStation(code)?.lines.includes(line));
}

function findSegmentIncident(
  segments: AlertSegment[],
  line: RailLine,
  hasDisruption: boolean,
): Incident | undefined {
  const activeSegments = segments.filter(({ stationCodes }) => stationCodes.length > 0);
  const [direction, ...otherDirections] = new Set(
    activeSegments.map((segment) => segment.direction),
  );
  if (direction === undefined) return undefined;
  return {
    status: hasDisruption ? 'disrupted' : 'delayed',
    stations: [...new Set(activeSegments.flatMap(listStations))],
    towards: otherDirections.length === 0 ? findLeadingStation(line, direction) : undefined,
  };
}

function findReportedIncident(report: LineReport, hasRecovered: boolean): Incident | undefined {
  const { condition, stations, towards } = report;
  // Recovery leaves the incident's messages in the feed, but a minor delay can outlast it.
  if (condition === 'resumed' || (hasRecovered && condition !== 'minorDelay')) return undefined;
  return { status: condition === 'disruption' ? 'disrupted' : 'delayed', stations, towards };
}

function buildLineStatus(
  line: RailLine,
  alerts: TrainAlerts,
  allReports: LineReport[],
): LineStatus {
  const segments = alerts.segments.filter((segment) => isOnLine(segment, line));
  const reports = allReports.filter((report) => report.line === line);
  const notices = reports.filter(({ condition }) => condition === 'notice');
  const latestReport = reports.find(({ condition }) => condition !== 'notice');

  const hasRecovered = !alerts.hasDisruption && segments.length > 0;
  const reportedIncident = latestReport && findReportedIncident(latestReport, hasRecovered);
  const incident = findSegmentIncident(segments, line, alerts.hasDisruption) ?? reportedIncident;
  const isResumed = latestReport?.condition === 'resumed';
  const agreesWithStatus = incident ? !isResumed : isResumed;
  const report = agreesWithStatus ? latestReport : undefined;

  const toName = (station: Station): StationName => getStationName(getCodeOnLine(station, line));
  return {
    ...createLineStatus(line, incident?.status ?? 'normal'),
    affectedStations: incident?.stations.map(toName) ?? [],
    towards: incident?.towards ? toName(incident.towards) : null,
    delayMin: report?.delayMinutes ?? null,
    message: report?.text ?? null,
    hasFreeBus: [report, ...segments].some((source) => source?.hasFreeBus),
    hasFreeShuttle: [report, ...segments].some((source) => source?.hasFreeShuttle),
    notices: [...new Set(notices.map(({ text }) => text))],
  };
}

/** Derives each line's status from the alert feed alone, without regard to operating hours. */
export function listLineStatuses(alerts: TrainAlerts | undefined): LineStatus[] {
  if (!alerts) return LINE_IDS.map((line) => createLineStatus(line, 'unknown'));
  const reports = alerts.messages.flatMap(parseAlertMessage);
  const statuses = LINE_IDS.map((line) => buildLineStatus(line, alerts, reports));
  // The network status can change before any segment or message says which line is affected.
  const isUnattributed =
    alerts.hasDisruption && statuses.every(({ status }) => status === 'normal');
  return isUnattributed ? statuses.map((status) => ({ ...status, status: 'unknown' })) : statuses;
}
