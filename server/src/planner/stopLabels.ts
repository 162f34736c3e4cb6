import { NEVER, type ServiceTime, type StopIndex } from './types.ts';

export const MAX_RIDE_COUNT = 6;

interface RideLabel {
  patternIndex: number;
  boardPosition: number;
  alightPosition: number;
}

/** In round 0, `walkIndex` is an index into the access walks. Later it is one into the transfers. */
interface WalkLabel {
  fromStop: StopIndex;
  walkIndex: number;
}

/**
 * What a search knows about each stop. Searches are synchronous, so they share one instance.
 *
 * A stop has two times. Its ride time allows a walk; its ready time, which follows a walk, only
 * allows boarding. With a single time, an early walk would hide a ride that can walk on.
 */
export class StopLabels {
  readonly rideTimes: Int32Array;
  readonly readyTimes: Int32Array;
  /** The ready time of each of `readyStops`, and `NEVER` for the other stops. */
  readonly boardingTimes: Int32Array;
  /** The stops whose ride time improved in this round. */
  readonly rideStops: StopIndex[] = [];
  /** The stops whose ready time improved in the last round of walks. */
  readonly readyStops: StopIndex[] = [];
  round = 0;

  private readonly rideRounds: Int8Array;
  // By round, then by stop. An entry is read only after the same search has written it.
  private readonly patternIndexes: Int32Array;
  private readonly boardPositions: Int32Array;
  private readonly alightPositions: Int32Array;
  private readonly fromStops: Int32Array;
  private readonly walkIndexes: Int32Array;

  constructor(private readonly stopCount: number) {
    const labelCount = (MAX_RIDE_COUNT + 1) * stopCount;
    this.rideTimes = new Int32Array(stopCount);
    this.readyTimes = new Int32Array(stopCount);
    this.boardingTimes = new Int32Array(stopCount);
    this.rideRounds = new Int8Array(stopCount);
    this.patternIndexes = new Int32Array(labelCount);
    this.boardPositions = new Int32Array(labelCount);
    this.alightPositions = new Int32Array(labelCount);
    this.fromStops = new Int32Array(labelCount);
    this.walkIndexes = new Int32Array(labelCount);
  }

  startSearch(): void {
    this.round = 0;
    this.rideTimes.fill(NEVER);
    this.readyTimes.fill(NEVER);
    this.rideRounds.fill(0);
    this.clearReadyStops();
  }

  startRound(): void {
    this.round += 1;
    this.rideStops.length = 0;
  }

  clearReadyStops(): void {
    this.boardingTimes.fill(NEVER);
    this.readyStops.length = 0;
  }

  recordRide(stop: StopIndex, time: ServiceTime, ride: RideLabel): void {
    const index = this.getLabelIndex(this.round, stop);
    if (this.rideRounds[stop] !== this.round) this.rideStops.push(stop);
    this.rideRounds[stop] = this.round;
    this.rideTimes[stop] = time;
    this.patternIndexes[index] = ride.patternIndex;
    this.boardPositions[index] = ride.boardPosition;
    this.alightPositions[index] = ride.alightPosition;
  }

  recordWalk(stop: StopIndex, time: ServiceTime, walk: WalkLabel): void {
    const index = this.getLabelIndex(this.round, stop);
    if (this.boardingTimes[stop] === NEVER) this.readyStops.push(stop);
    this.boardingTimes[stop] = time;
    this.readyTimes[stop] = time;
    this.fromStops[index] = walk.fromStop;
    this.walkIndexes[index] = walk.walkIndex;
  }

  getRide(round: number, stop: StopIndex): RideLabel {
    const index = this.getLabelIndex(round, stop);
    return {
      patternIndex: this.patternIndexes[index]!,
      boardPosition: this.boardPositions[index]!,
      alightPosition: this.alightPositions[index]!,
    };
  }

  getWalk(round: number, stop: StopIndex): WalkLabel {
    const index = this.getLabelIndex(round, stop);
    return { fromStop: this.fromStops[index]!, walkIndex: this.walkIndexes[index]! };
  }

  private getLabelIndex(round: number, stop: StopIndex): number {
    return round * this.stopCount + stop;
  }
}
