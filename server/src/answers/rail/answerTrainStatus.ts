import { isLastTrainPeriod } from '../../domain/rail/lineHours.ts';
import { LINE_IDS } from '../../domain/rail/lines.ts';
import { findStation } from '../../domain/rail/stations.ts';
import { formatIsoTime } from '../../lib/singaporeTime.ts';
import type { Lang, RailLine } from '../../schemas/common.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { LineStatus, TrainStatusCard } from '../../schemas/trainStatus.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { formatTimeAndDay, formatTimeOfDay, getLocalName, joinSentences } from '../phrases.ts';
import { describeStaleness } from '../staleNotice.ts';
import { findEarliestTime } from '../times.ts';
import { formatLineNames } from './railPhrases.ts';
import { STATUS_REPLIES } from './statusReplies.ts';

function listAskedLines({ line, station }: ParsedQuery): readonly RailLine[] {
  if (line) return [line];
  return findStation(station?.code ?? '')?.lines ?? LINE_IDS;
}

function describeSegment({ affectedStations }: LineStatus, lang: Lang): string {
  const [from, ...laterNames] = affectedStations.map((station) => getLocalName(station, lang));
  const to = laterNames.at(-1);
  if (!from) return '';
  return to ? STATUS_REPLIES[lang].between(from, to) : STATUS_REPLIES[lang].atStation(from);
}

function describeIncident(incident: LineStatus, lang: Lang): string {
  return STATUS_REPLIES[lang].incident({
    line: formatLineNames([incident], lang),
    isDisrupted: incident.status === 'disrupted',
    segment: describeSegment(incident, lang),
    towards: incident.towards ? getLocalName(incident.towards, lang) : undefined,
    delayMin: incident.delayMin,
  });
}

function describeClosure(lines: LineStatus[], { lang, now }: AnswerContext): string {
  const replies = STATUS_REPLIES[lang];
  const closure =
    lines.length === LINE_IDS.length
      ? replies.allClosed
      : replies.closed(formatLineNames(lines, lang), lines.length);
  const opening = findEarliestTime(lines.map(({ opensAtIso }) => opensAtIso));
  if (!opening) return closure;
  return joinSentences([closure, replies.opening(formatTimeAndDay(opening, now, lang))], lang);
}

function describeNormalService(lines: LineStatus[], lang: Lang): string {
  const replies = STATUS_REPLIES[lang];
  if (lines.some(({ status }) => status === 'unknown')) return replies.unattributed;
  if (lines.some(({ status }) => status === 'closed')) return replies.openLinesNormal;
  // A notice can announce a closure that is in effect today, so it rules out "running normally".
  const linesWithNotices = lines.filter(({ notices }) => notices.length > 0);
  if (linesWithNotices.length > 0) return replies.notice(formatLineNames(linesWithNotices, lang));
  if (lines.length === LINE_IDS.length) return replies.allNormal;
  return replies.normal(formatLineNames(lines, lang), lines.length);
}

function describeStatus(card: TrainStatusCard, context: AnswerContext): string {
  const { lines, feedStatus } = card.payload;
  const { lang, now } = context;
  const replies = STATUS_REPLIES[lang];
  if (lines.every(({ status }) => status === 'closed')) return describeClosure(lines, context);

  const freeBuses =
    lines.some((line) => line.hasFreeBus || line.hasFreeShuttle) && replies.freeBuses;
  const incidents = lines
    .filter(({ status }) => status === 'disrupted' || status === 'delayed')
    .map((incident) => describeIncident(incident, lang));
  if (incidents.length > 0) {
    return joinSentences([...incidents, freeBuses, describeStaleness(card, context)], lang);
  }
  if (feedStatus === 'live') {
    const detail = freeBuses || (isLastTrainPeriod(now) && replies.lastTrainsSoon);
    return joinSentences([describeNormalService(lines, lang), detail], lang);
  }

  const wasNormal = lines.some(({ status }) => status === 'normal');
  const sourceTime = formatTimeOfDay(new Date(card.sourceTime));
  return joinSentences([replies.unknown, wasNormal && replies.lastSeenNormal(sourceTime)], lang);
}

export async function answerTrainStatus(
  query: ParsedQuery,
  context: AnswerContext,
): Promise<Answer> {
  const { feedStatus, sourceTime, lines } = await context.services.rail.status.getNetworkStatus();
  const askedLines = listAskedLines(query);
  const card: TrainStatusCard = {
    type: 'trainStatus',
    payload: {
      feedStatus,
      lines: lines.filter(({ line }) => askedLines.includes(line)),
      otherLines: lines.filter(({ line }) => !askedLines.includes(line)),
    },
    sourceTime: formatIsoTime(sourceTime),
    isEstimate: false,
  };
  return { text: describeStatus(card, context), cards: [card] };
}
