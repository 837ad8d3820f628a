import { isEqual } from 'es-toolkit';
import {
  OTHER_SIDES,
  type ComparisonSide,
} from '../../../../domain/frameMapping';
import { locateTime, type Position } from '../../playback/engine/clip';
import type { PlaybackController } from '../../playback/engine/playbackController';
import type { PlaybackState } from '../../playback/engine/playbackState';
import { Alignment, type AlignmentBasis, type BySide } from './alignment';
import { IntervalPlayback } from './intervalPlayback';

export const SIDES = ['from', 'to'] as const;

/** A paused clock is read back as a 32-bit float, rounded to a millisecond. */
const CLOCK_ROUNDING_MS = 1;

export interface LinkSettings {
  basis: AlignmentBasis;
  /** The version that the transport shows. Playback keeps its order, and ends or loops at its end. */
  transportSide: ComparisonSide;
  audibleSide: ComparisonSide;
}

/** Whether a seek is only the one that ends every pause, and left the player where it was. */
function isPauseInPlace(
  state: PlaybackState,
  previous: PlaybackState,
): boolean {
  return (
    !state.needsExactFrame &&
    state.frame === previous.frame &&
    (state.frame !== null ||
      Math.abs(state.positionMs - previous.positionMs) <= CLOCK_ROUNDING_MS)
  );
}

/**
 * Makes two controllers act as one. The one that was last moved leads, and the other follows.
 * Whenever one has to seek or load, both wait, so they never show different moments.
 */
export class PlaybackLink {
  private alignment: Alignment;
  private intervalPlayback: IntervalPlayback | null = null;
  private isPlaying: boolean;
  private missingSide: ComparisonSide | null = null;
  private isCommanding = false;
  private readonly unsubscribers: (() => void)[];

  constructor(
    private readonly controllers: BySide<PlaybackController>,
    private leadSide: ComparisonSide,
    private settings: LinkSettings,
    /** Receives the version that lacks the moment on screen, or null. */
    private readonly onMissingSideChange: (side: ComparisonSide | null) => void,
  ) {
    this.alignment = this.createAlignment();
    this.isPlaying = this.getState(leadSide).isPlaying;
    this.unsubscribers = SIDES.map(side =>
      controllers[side].store.subscribe((state, previous) => {
        if (!this.isCommanding) {
          this.handleChange(side, state, previous);
        }
      }),
    );
    this.assignTransport();
    this.alignPlayers();
  }

  applySettings(settings: LinkSettings): void {
    this.settings = settings;
    this.assignTransport();
    this.updateAlignment();
  }

  /** The transport's version carries on alone. */
  dispose(): void {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.intervalPlayback?.stop();
    this.controllers[OTHER_SIDES[this.settings.transportSide]].pause();
    for (const side of SIDES) {
      this.controllers[side].canLoop = true;
      this.controllers[side].setSpeedFactor(1);
    }
    this.onMissingSideChange(null);
  }

  private getState(side: ComparisonSide): PlaybackState {
    return this.controllers[side].store.getState();
  }

  private createAlignment(): Alignment {
    const clips = {
      from: this.getState('from').clip,
      to: this.getState('to').clip,
    };
    return new Alignment(clips, this.settings.basis);
  }

  /** An asset's record often changes without changing its timing, which must not interrupt playback. */
  private updateAlignment(): void {
    const { segments } = this.alignment;
    this.alignment = this.createAlignment();
    if (this.intervalPlayback && isEqual(segments, this.alignment.segments)) {
      this.intervalPlayback.updateSpeeds();
    } else {
      this.alignPlayers();
    }
  }

  private assignTransport(): void {
    const { transportSide } = this.settings;
    const other = this.controllers[OTHER_SIDES[transportSide]];
    if (this.intervalPlayback?.playsBoth) {
      this.leadSide = transportSide;
    }
    this.controllers[transportSide].canLoop = true;
    other.canLoop = false;
    other.playRange(null);
  }

  private handleChange(
    side: ComparisonSide,
    state: PlaybackState,
    previous: PlaybackState,
  ): void {
    if (state.clip !== previous.clip) {
      this.updateAlignment();
    } else if (state.isPlaying !== previous.isPlaying) {
      this.handleIntentChange(side, state);
    } else if (
      state.seekCount !== previous.seekCount ||
      state.scrubLevel !== previous.scrubLevel
    ) {
      if (
        side !== this.missingSide ||
        state.scrubLevel !== null ||
        !isPauseInPlace(state, previous)
      ) {
        this.leadSide = side;
      }
      this.alignPlayers();
    } else if (state.sourceKey !== previous.sourceKey) {
      this.alignPlayers();
    } else {
      this.intervalPlayback?.updateSpeeds();
    }
  }

  private handleIntentChange(
    side: ComparisonSide,
    { isPlaying, positionMs, clip }: PlaybackState,
  ): void {
    const hasEnded = !isPlaying && positionMs === clip.durationMs;
    if (hasEnded && side !== this.settings.transportSide) {
      if (side === this.leadSide) {
        this.passCut(positionMs);
      }
      return;
    }
    this.isPlaying = isPlaying;
    if (hasEnded) {
      this.leadSide = side;
    }
    if (isPlaying || hasEnded) {
      this.alignPlayers();
    } else {
      // The pause ends with a seek to its exact frame, which aligns the players.
      this.holdPlayers();
    }
  }

  private holdPlayers(sides: readonly ComparisonSide[] = SIDES): void {
    this.intervalPlayback?.stop();
    this.intervalPlayback = null;
    sides.forEach(side => this.controllers[side].setSpeedFactor(0));
  }

  private movePlayer(side: ComparisonSide, position: Position): void {
    const { scrubLevel } = this.getState(this.leadSide);
    this.isCommanding = true;
    if (scrubLevel === null) {
      this.controllers[side].followPosition(position, this.isPlaying);
    } else if (side !== this.leadSide) {
      this.controllers[side].updateScrub(position.positionMs, scrubLevel);
    }
    this.isCommanding = false;
  }

  private alignPlayers(
    position: Position = this.getState(this.leadSide),
  ): void {
    this.holdPlayers();
    this.movePlayer(this.leadSide, position);
    // Another subscriber, such as "Play changes", may have answered the move with a skip or a pause.
    const state = this.getState(this.leadSide);
    this.isPlaying = state.isPlaying;
    this.alignFollower(state);
  }

  private alignFollower(position: Position): void {
    const { alignment, controllers, leadSide } = this;
    const followerSide = OTHER_SIDES[leadSide];
    const interval =
      this.isPlaying && this.getState(leadSide).scrubLevel === null
        ? alignment.findInterval(leadSide, position.positionMs)
        : null;
    // While it has nothing to play, the follower loads the frame at which it rejoins.
    const rejoinsLater =
      interval?.hasCounterpart === false &&
      interval.endMs < Infinity &&
      followerSide !== this.settings.transportSide;
    const counterpart = alignment.locateCounterpart(
      leadSide,
      rejoinsLater ? { positionMs: interval.endMs, frame: null } : position,
    );
    this.holdPlayers([followerSide]);
    this.movePlayer(followerSide, counterpart.position);
    this.missingSide = (interval ?? counterpart).hasCounterpart
      ? null
      : followerSide;
    this.onMissingSideChange(this.missingSide);
    if (!interval) {
      return;
    }
    if (interval.segment) {
      this.leadSide = this.settings.transportSide;
    }
    this.intervalPlayback = new IntervalPlayback({
      controllers,
      alignment,
      interval,
      getRoles: () => ({
        leadSide: this.leadSide,
        audibleSide: this.settings.audibleSide,
      }),
      onEnd: endMs => this.passCut(endMs),
      onLargeDrift: () => this.alignPlayers(),
    });
    this.intervalPlayback.updateSpeeds();
  }

  /** The leader has played up to `cutMs`. */
  private passCut(cutMs: number): void {
    const { transportSide } = this.settings;
    if (this.leadSide !== transportSide) {
      this.leadSide = transportSide;
      this.alignPlayers();
      return;
    }
    // Not clamped, since the last frame can end after the clip does.
    const positionMs = Math.ceil(cutMs);
    const position = {
      ...locateTime(this.getState(transportSide).clip, positionMs),
      positionMs,
    };
    if (this.alignment.findInterval(transportSide, positionMs).segment) {
      this.alignPlayers(position);
    } else {
      this.alignFollower(position);
    }
  }
}
