import { chunk, difference, partition } from 'es-toolkit';
import { z } from 'zod';
import { coalesceByKey } from '../../../domain/coalesce';
import {
  MAX_REPORTED_RANGES,
  playedRangeSchema,
  type PlayedRange,
} from '../../../domain/schemas/engagement';
import type { ApiClient } from '../../shared/api/apiClient';
import type {
  Preference,
  PreferenceStore,
} from '../../shared/preferences/preferenceStore';
import type { PlaybackObserver } from '../playback/playedRanges';
import { reportPlayback } from './api/visitApi';

const REPORT_INTERVAL_MS = 5000;
const unsentRangesSchema = z.array(playedRangeSchema).catch([]);

/** Reports what a visitor plays. Ranges stay on the device until the server has them. */
export class PlaybackReporter implements PlaybackObserver {
  private readonly preference: Preference<PlayedRange[]>;
  private unsentRanges: PlayedRange[];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly api: ApiClient,
    private readonly preferences: PreferenceStore,
    storageScope: string,
  ) {
    this.preference = {
      key: `${storageScope}/playback`,
      schema: unsentRangesSchema,
    };
    this.unsentRanges = preferences.readValue(this.preference);
  }

  addRange(range: PlayedRange): void {
    const [adjacentRanges, otherRanges] = partition(
      [...this.unsentRanges, range],
      ({ versionId, startMs, endMs }) =>
        versionId === range.versionId &&
        startMs <= range.endMs &&
        endMs >= range.startMs,
    );
    this.unsentRanges = [
      ...otherRanges,
      {
        versionId: range.versionId,
        startMs: Math.min(...adjacentRanges.map(({ startMs }) => startMs)),
        endMs: Math.max(...adjacentRanges.map(({ endMs }) => endMs)),
      },
    ];
    this.timer ??= setTimeout(() => this.flushRanges(), REPORT_INTERVAL_MS);
  }

  /** Never rejects. After a failure, the next report or reconnection sends the ranges again. */
  async flushRanges(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.unsentRanges.length > 0) {
      await Promise.allSettled([this.storeRanges(), this.sendRanges()]);
    }
  }

  /** For a visitor who signs out, so that the next one does not inherit their ranges. */
  discardRanges(): void {
    this.unsentRanges = [];
  }

  private readonly sendRanges = coalesceByKey<void>(async () => {
    for (const batch of chunk(this.unsentRanges, MAX_REPORTED_RANGES)) {
      await reportPlayback(this.api, batch);
      // A range that has grown meanwhile is a new object, and stays.
      this.unsentRanges = difference(this.unsentRanges, batch);
      await this.storeRanges();
    }
  });

  private storeRanges(): Promise<void> {
    return this.preferences.writeValue(
      this.preference.key,
      this.unsentRanges.length > 0 ? this.unsentRanges : null,
    );
  }
}
