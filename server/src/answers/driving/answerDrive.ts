import { limitToSingapore } from '../../domain/driving/borderCrossing.ts';
import { getDistanceMeters, isInServiceArea } from '../../lib/geo.ts';
import { isInSingapore } from '../../lib/singaporeBorder.ts';
import { getCalendarDate } from '../../lib/singaporeTime.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type { Drive } from '../../schemas/driving.ts';
import type { ParsedQuery } from '../../schemas/query.ts';
import type { Answer, AnswerContext } from '../answer.ts';
import { findOriginName } from '../describeDistance.ts';
import { requestDestination } from '../destinationRequest.ts';
import { formatDistance } from '../formatDistance.ts';
import { formatDuration } from '../formatDuration.ts';
import { requestLocation } from '../locationRequest.ts';
import { declineOutsideSingapore } from '../outsideSingapore.ts';
import { formatTimeAndDay, formatTimeOfDay, getLocalName, joinSentences } from '../phrases.ts';
import { DRIVING_REPLIES } from './drivingReplies.ts';
import { buildDriveCard, describeParking } from './parking.ts';

const MIN_DRIVE_METERS = 100;

interface DrivePlan {
  drive: Drive;
  timing: 'leaveNow' | 'departAt' | 'arriveBy' | 'tooLate';
}

function findDrivePlan(
  ends: { from: NamedLocation; to: NamedLocation },
  { time, timeMode = 'departAt' }: ParsedQuery,
  { services, now }: AnswerContext,
): DrivePlan | undefined {
  function findPlan(timing: DrivePlan['timing'], planTime: Date): DrivePlan | undefined {
    const isArriveBy = timing === 'arriveBy';
    const drive = services.driving.findDrive({ ...ends, time: planTime, isArriveBy });
    return drive && { drive, timing };
  }

  if (!time) return findPlan('leaveNow', now);
  const plan = findPlan(timeMode, new Date(time));
  const isTooLate = plan?.timing === 'arriveBy' && new Date(plan.drive.departureTime) < now;
  return isTooLate ? findPlan('tooLate', now) : plan;
}

function formatDriveTime(isoTime: string, { lang, now }: AnswerContext): string {
  const time = new Date(isoTime);
  const isToday = getCalendarDate(time) === getCalendarDate(now);
  return isToday ? formatTimeOfDay(time) : formatTimeAndDay(time, now, lang);
}

function describeDrive(
  { drive, timing }: DrivePlan,
  to: NamedLocation,
  context: AnswerContext,
): string {
  const { lang } = context;
  return DRIVING_REPLIES[lang][timing]({
    origin: findOriginName(drive.from, lang),
    destination: getLocalName(to, lang),
    duration: formatDuration(drive.driveMin, lang),
    distance: formatDistance(drive.distanceM, lang),
    departure: formatDriveTime(drive.departureTime, context),
    arrival: formatDriveTime(drive.arrivalTime, context),
  });
}

export async function answerDrive(query: ParsedQuery, context: AnswerContext): Promise<Answer> {
  const { lang } = context;
  const replies = DRIVING_REPLIES[lang];
  if (!query.to) return requestDestination(lang);
  if (!query.from) return requestLocation(lang);
  const ends = [query.from, query.to];
  if (!ends.every(isInServiceArea) || !ends.some(isInSingapore)) {
    return declineOutsideSingapore(lang);
  }
  if (getDistanceMeters(query.from, query.to) < MIN_DRIVE_METERS) {
    return { text: replies.alreadyThere, cards: [] };
  }

  const from = limitToSingapore(query.from);
  const to = limitToSingapore(query.to);
  const plan = findDrivePlan({ from, to }, query, context);
  if (!plan) return { text: replies.noRoute(getLocalName(to, lang)), cards: [] };

  const card = await buildDriveCard(to, context, plan.drive);
  const sentences = [
    describeDrive(plan, to, context),
    !ends.every(isInSingapore) && replies.crossesBorder,
    // The lots that are free now say little about a later trip.
    isInSingapore(query.to) && !query.time && describeParking(card, context),
  ];
  return { text: joinSentences(sentences, lang), cards: [card] };
}
