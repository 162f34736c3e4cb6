import type { Intent } from '../../schemas/query.ts';
import type { Feature } from '../features.ts';

/** A feature that is present, one that is absent, or a list of which any is present. */
export type Condition = Feature | `!${Feature}` | Feature[];

/** A cue holds when all its conditions do. Its weight, up to 100, is how decisive it is. */
export type Cue = [weight: number, ...conditions: Condition[]];

/** A question whose best cue is lighter may be a fragment that continues the previous one. */
export const COMPLETE_QUESTION_WEIGHT = 58;

const SCHEDULE: Feature[] = ['first', 'last', 'hours'];
const OPENS_OR_CLOSES: Feature[] = ['opens', 'closes'];
const WAITING: Feature[] = ['arrival', 'next', 'when', 'howLong', 'busDetail', 'berth'];
const RAIL: Feature[] = ['train', 'line', 'railLine', 'stationName'];
const NEARBY: Feature[] = ['near', 'nearMe'];
const CAMPUS: Feature[] = ['campusName', 'shuttlePlace'];

// prettier-ignore
export const INTENT_CUES: Record<Intent, Cue[]> = {
  busArrival: [
    [84, 'markedService'],
    [84, 'service', 'anyPlace', [...WAITING, 'bus', 'crowd', 'stopPlace', 'serviceSuffix', 'stepFree'], '!trip'],
    [84, 'service', 'trip', ['next', 'arrival']],
    [79, 'stopCode', '!twoPlaces', '!near', '!destination', '!manyUnknown', '!offTopic'],
    [77, ['bus', 'stop'], ['arrival', 'next', 'berth', 'passesBy'], '!destination', '!rude', '!thanks'],
    [74, ['bus', 'stop'], WAITING, 'anyPlace', '!trip'],
    [68, 'service', 'anyPlace', '!manyUnknown', '!offTopic'],
    [67, 'service', ['arrival', 'next', 'busDetail', 'berth']],
    [66, 'bus', 'anyPlace', '!destination'],
    [62, 'berth'],
    [57, 'service', [...WAITING, 'where', 'anyPlace'], '!manyUnknown'],
    [56, ['stopPlace', 'vehicle'], WAITING, '!destination'],
    [44, 'arrival', 'anyPlace', '!unknown', '!destination'],
    [40, 'bus', ['when', 'howLong', 'where', 'arrival']],
    [24, 'stopPlace', '!twoPlaces'],
    [22, 'service', '!number'],
    [18, 'bus'],
  ],
  busFirstLast: [
    [90, 'service', SCHEDULE, ['anyPlace', 'bus', 'serviceSuffix'], '!next'],
    [90, 'service', OPENS_OR_CLOSES, 'when', '!next', '!offTopic'],
    [81, 'bus', SCHEDULE, '!trip', '!destination', '!next'],
    [81, 'bus', OPENS_OR_CLOSES, 'when', '!trip'],
    [79, 'stopPlace', SCHEDULE, '!stationName', '!train', '!trip'],
    [69, 'service', SCHEDULE, '!unknown'],
  ],
  nearbyStops: [
    [78, 'stop', NEARBY, '!service', '!stopCode', '!category'],
    [78, ['train', 'station'], NEARBY, '!category', '!status', '!trip', '!bus'],
    [73, 'stop', ['where', 'which', 'find', 'here'], '!service', '!bus', '!trip', '!destination'],
    [69, 'bus', NEARBY, '!service', '!trip'],
    [69, 'bus', 'where', 'travel', '!service', '!destination'],
    [59, 'stop', '!unknown', '!stopPlace', '!service', '!trip'],
  ],
  campusShuttle: [
    [91, 'campusRoute', '!exit', '!offTopic'],
    [91, 'shuttle', [...CAMPUS, 'campusWord'], '!service'],
    [82, 'bus', 'campusName', '!service', '!destination', '!trip', '!stop'],
    [78, 'bus', 'shuttlePlace', '!service', '!destination', '!trip', '!stop', '!stopPlace'],
    [79, CAMPUS, ['colour', 'railLine'], '!trip', '!destination', '!disruption'],
    [71, 'shuttle', '!anyPlace', '!disruption', '!service'],
    [45, 'shuttle'],
  ],
  route: [
    [86, 'howToGo', ['trip', 'destination'], '!exit'],
    [80, 'howToGo', 'anyPlace', '!near'],
    [77, ['transfer', 'preference'], ['trip', 'destination', 'twoPlaces']],
    [76, ['destination', 'trip'], ['bus', 'train', 'line', 'railLine'], '!service'],
    [72, 'trip', '!offTopic'],
    [70, ['destination', 'trip'], ['how', 'howLong', 'travel', 'walk'], '!offTopic'],
    [63, 'trip', 'destination'],
    [63, 'twoPlaces', ['howLong', 'travel', 'walk', 'train', 'bus', 'how', 'towards']],
    [59, 'unknownDestination', ['howToGo', 'bus', 'train']],
    [59, 'unknownDestination', 'personalName', '!unknown'],
    [55, 'destination'],
    [45, 'twoPlaces', '!unknown', '!stopCode'],
    [32, 'howToGo', '!unknown'],
    [23, 'anyPlace', '!twoPlaces'],
  ],
  fare: [
    [88, 'price', 'trip', '!taxi', '!parking', '!offTopic'],
    [88, 'fare', 'anyPlace', '!taxi'],
    [87, 'price', 'destination', '!taxi', '!parking', '!offTopic', '!category'],
    [73, 'price', 'twoPlaces', '!offTopic'],
    [59, 'fare'],
    [58, 'price', ['bus', 'train', 'unknownDestination']],
    [21, 'price'],
  ],
  drive: [
    [89, 'drive', 'trip', '!checkpoint', '!checkpointName', '!malaysia'],
    [87, 'drive', ['anyPlace', 'unknownDestination'], ['howLong', 'howToGo', 'trip']],
    [75, 'drive', ['anyPlace', 'unknownDestination'], '!offTopic'],
    [75, 'car', 'trip', '!negation'],
    [50, 'drive', ['howLong', 'there']],
    [21, 'drive'],
  ],
  carPark: [
    [85, 'parking', '!service'],
    [74, 'lots', ['anyPlace', 'car', 'drive', ...NEARBY], '!service', '!crowd', '!offTopic'],
    [74, ['car', 'vehicle'], 'rack', '!service'],
  ],
  trainStatus: [
    [83, 'disruption', RAIL, '!howToGo', '!how', '!service'],
    [77, 'railLine', 'status'],
    [75, 'railLine', '!trip', '!destination'],
    [71, ['train', 'line'], ['status', 'disruption'], '!destination'],
    [64, 'disruption', '!manyUnknown', '!bus', '!trip', '!offTopic', '!car', ['stationPlace', 'find', 'day']],
    [54, 'stationName', 'status'],
    [43, 'train', '!unknown', '!followUp', '!travel', '!clockPrefix'],
    [20, 'disruption'],
  ],
  trainFirstLast: [
    [85, 'train', 'first', '!bus', '!howToGo', '!price'],
    [83, RAIL, SCHEDULE, '!trip', '!bus', '!service'],
    [83, RAIL, OPENS_OR_CLOSES, 'when', '!trip', '!bus', '!service'],
    [78, 'stationPlace', SCHEDULE, '!trip', '!bus', '!service', '!category', '!manyUnknown', '!offTopic'],
    [73, ['train', 'stationName'], 'stationPlace', ['when', 'clock', 'next'], '!trip', '!destination', '!bus', '!service', '!category'],
  ],
  stationCrowd: [
    [84, 'crowd', [...RAIL, 'platform', 'station'], '!service', '!bus', '!parking', '!howToGo'],
    [76, 'crowd', 'stationPlace', '!service', '!bus', '!category', '!lots', '!trip'],
    [50, 'crowd', 'anyPlace'],
    [21, 'crowd'],
  ],
  stationExits: [
    [85, 'exit', '!bus', '!service', '!stop', '!taxi', '!parking', '!bicycle', '!exitName', ['anyPlace', 'which', 'where']],
    [83, 'lift', ['anyPlace', 'exit', ...RAIL], '!service'],
    [82, 'exitPlace', ['where', 'leadsTo', 'which', 'stepFree'], '!bus', '!service', '!stop'],
    [80, 'exit', ['anyPlace', 'which', 'where'], '!bus', '!service', '!stop'],
    [71, 'stepFree', 'stationPlace', '!service', '!bus', '!destination'],
    [30, ['exit', 'lift']],
  ],
  weather: [
    [81, 'weather', '!trip', '!overseas'],
    [73, 'weather', '!how', '!overseas'],
    [59, 'climateWord', ['day', 'dayPart', 'anyPlace', 'self'], '!category', '!manyUnknown'],
    [22, 'climateWord'],
  ],
  air: [
    [82, 'air', '!overseas'],
    [59, 'airWord', '!manyUnknown'],
  ],
  checkpoint: [
    [88, ['checkpointName', 'checkpoint', 'malaysia'], ['traffic', 'crowd'], '!service', '!taxi'],
    [77, 'borderTown', 'traffic', '!service', '!trip', '!stationName'],
    [76, ['checkpointName', 'checkpoint'], '!service', '!bus', '!trip', '!destination'],
    [71, 'checkpoint', '!service'],
    [61, 'malaysia', ['how', 'status', 'which', 'borderTown'], '!destination', '!offTopic'],
  ],
  taxi: [
    [86, 'taxi', '!howToGo', '!offTopic', '!service'],
    [79, 'taxi', ['anyPlace', ...NEARBY]],
  ],
  bike: [
    [87, 'bicycle', ['parking', 'rack', 'lots']],
    [81, 'bicycle', ['anyPlace', 'where', ...NEARBY], '!trip', '!offTopic'],
    [24, 'bicycle'],
  ],
  places: [
    [80, 'category', NEARBY, '!trip'],
    [75, 'category', ['anyPlace', 'here', 'there'], '!trip', '!offTopic', '!service', '!closes', '!destination'],
    [62, 'category', ['where', 'find', 'which'], ['anyPlace', 'here', 'there'], '!offTopic'],
    [59, 'category', 'where'],
    [53, NEARBY, ['unknown', 'find', 'which']],
    [42, 'category', ['find', 'which'], '!manyUnknown'],
    [24, 'category'],
  ],
  cardBalance: [
    [87, 'transitCard', '!trip'],
    [75, 'card', ['balance', 'check', 'price'], '!offTopic', '!trip'],
    [30, 'balance', '!unknown', '!anyPlace'],
  ],
  greeting: [
    [31, 'greeting', '!anyPlace', '!service'],
    [14, 'dayPart', '!day', '!clock', '!followUp'],
  ],
  thanks: [
    [52, 'thanks', '!anyPlace', '!service'],
    [36, 'thanks'],
    [16, 'closing'],
  ],
  help: [
    [64, 'help', '!anyPlace', '!offTopic'],
    [33, 'helpWord', '!anyPlace'],
  ],
  rude: [
    [65, 'rude', '!anyPlace', '!service'],
    [46, 'rude'],
    [19, 'expletive'],
  ],
  outOfScope: [
    [79, 'overseas', '!anyPlace', '!category'],
    [60, ['offTopic', 'overseas']],
    [35, 'manyUnknown'],
    [25, 'unknown'],
  ],
};
