import {
  OTHER_SIDES,
  type ComparisonSide,
} from '../../../../domain/frameMapping';
import type { PlaybackController } from '../../playback/engine/playbackController';
import type { Alignment, BySide, Interval } from './alignment';
import { CLOCK_CHECK_INTERVAL_MS, DriftCorrector } from './driftCorrector';

/** At 1×. A larger gap takes too long to close by speed, and is more than any player needs to start. */
const MAX_CORRECTABLE_DRIFT_MS = 400;

interface Roles {
  /** The version whose position rules. */
  leadSide: ComparisonSide;
  audibleSide: ComparisonSide;
}

interface Options {
  controllers: BySide<PlaybackController>;
  alignment: Alignment;
  interval: Interval;
  getRoles: () => Roles;
  /** `endMs` is in the leader's time. */
  onEnd: (endMs: number) => void;
  onLargeDrift: () => void;
}

/** Runs two players through one interval: it starts them together, and keeps their clocks together. */
export class IntervalPlayback {
  private phase: 'waiting' | 'running' | 'stopped' = 'waiting';
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly corrector: DriftCorrector;

  constructor(private readonly options: Options) {
    const { from, to } = options.alignment.frameMs;
    this.corrector = new DriftCorrector(Math.min(from, to));
  }

  get playsBoth(): boolean {
    return this.options.interval.segment !== null;
  }

  private get leader(): PlaybackController {
    return this.options.controllers[this.options.getRoles().leadSide];
  }

  private get follower(): PlaybackController {
    return this.options.controllers[
      OTHER_SIDES[this.options.getRoles().leadSide]
    ];
  }

  /** Call it whenever a player's status or role changes. */
  updateSpeeds(): void {
    const { leader, follower } = this;
    if (
      this.phase === 'waiting' &&
      leader.isSettled &&
      (follower.isSettled || !this.playsBoth)
    ) {
      this.phase = 'running';
      this.checkClocks();
    }
    if (this.phase !== 'running') {
      return;
    }
    const [leaderFactor, followerFactor] = this.getSpeedFactors();
    leader.setSpeedFactor(leaderFactor);
    follower.setSpeedFactor(followerFactor);
  }

  stop(): void {
    this.phase = 'stopped';
    clearTimeout(this.timer);
  }

  private getSpeedFactors(): [leader: number, follower: number] {
    const {
      alignment,
      interval: { segment },
      getRoles,
    } = this.options;
    if (!segment) {
      return [1, 0];
    }
    const { leadSide, audibleSide } = getRoles();
    const getFactor = (
      own: PlaybackController,
      other: PlaybackController,
    ): number => {
      const isLeader = own === this.leader;
      const mustWait =
        other.store.getState().isBuffering && !own.store.getState().isBuffering;
      return mustWait
        ? 0
        : this.corrector.getSpeedFactor(
            { isLeader, isAudible: isLeader === (leadSide === audibleSide) },
            own.speed,
          );
    };
    return [
      getFactor(this.leader, this.follower),
      getFactor(this.follower, this.leader) *
        alignment.getRelativeSpeed(segment, leadSide),
    ];
  }

  // Progress events are up to 50 ms old, and each by a different amount, so both clocks are read at once.
  private async checkClocks(): Promise<void> {
    const { controllers, alignment, interval, getRoles, onEnd, onLargeDrift } =
      this.options;
    const [from, to] = await Promise.all([
      controllers.from.readClockMs(),
      controllers.to.readClockMs(),
    ]);
    if (this.phase === 'stopped') {
      return;
    }
    const { segment } = interval;
    const { leadSide } = getRoles();
    const { speed, store } = this.leader;
    const [leaderMs, followerMs] =
      leadSide === 'from' ? [from, to] : [to, from];

    const endMs = segment ? segment[leadSide].endMs : interval.endMs;
    // Halfway through the last frame, so that neither player shows what follows it.
    const remainingMs =
      (endMs -
        alignment.frameMs[leadSide] / 2 -
        (leaderMs ?? store.getState().positionMs)) /
      speed;
    if (remainingMs <= CLOCK_CHECK_INTERVAL_MS) {
      this.timer = setTimeout(() => onEnd(endMs), Math.max(0, remainingMs));
      return;
    }

    this.timer = setTimeout(() => this.checkClocks(), CLOCK_CHECK_INTERVAL_MS);
    if (segment && leaderMs !== null && followerMs !== null) {
      const driftMs =
        followerMs - alignment.mapClock(segment, leadSide, leaderMs);
      if (Math.abs(driftMs) > MAX_CORRECTABLE_DRIFT_MS * speed) {
        onLargeDrift();
      } else {
        this.corrector.recordDrift(driftMs, speed);
        this.updateSpeeds();
      }
    }
  }
}
