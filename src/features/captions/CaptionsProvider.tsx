import { useMemo, useState, type ReactNode } from 'react';
import { cuesSchema } from '../../../domain/schemas/captions';
import { useMediaJson } from '../../shared/api/useMediaJson';
import { usePreference } from '../../shared/preferences/preferenceStore';
import { isPlayable } from '../playback/mediaKinds';
import { alignCues } from './alignCues';
import { CaptionsContext, type Captions } from './captionsContext';
import { createCueClock } from './cueClock';
import {
  CAPTION_PREFERENCE,
  findPreferredTrack,
  listTrackChoices,
} from './trackChoices';

interface Props extends Pick<Captions, 'asset' | 'playback'> {
  children: ReactNode;
}

export function CaptionsProvider({
  asset,
  playback,
  children,
}: Props): ReactNode {
  const { version, controller } = playback;
  const [preference, setPreference] = usePreference(CAPTION_PREFERENCE);
  const [listRequest, setListRequest] = useState<object | null>(null);
  const choices = listTrackChoices(isPlayable(version) ? version : undefined);
  const track = findPreferredTrack(choices, preference);
  if (listRequest && !track) {
    setListRequest(null);
  }
  const { data, isError, refetch } = useMediaJson(
    track && (preference.isShown || listRequest) ? track.cuesKey : null,
    cuesSchema,
  );
  const timing = version?.frameTiming ?? null;
  const durationMs = version?.durationMs ?? 0;
  const cues = useMemo(
    () => data && alignCues(data, timing, durationMs),
    [data, timing, durationMs],
  );
  const clock = useMemo(
    () => createCueClock(controller, cues ?? []),
    [controller, cues],
  );

  const captions: Captions = {
    asset,
    playback,
    choices,
    track,
    isShown: preference.isShown && track !== undefined,
    selectTrack: choice =>
      setPreference(
        choice
          ? {
              isShown: true,
              label: choice.label,
              sourceName: choice.sourceName,
            }
          : { ...preference, isShown: false },
      ),
    cues,
    skippedCount: data && cues ? data.length - cues.length : 0,
    hasLoadFailed: isError,
    reloadCues: () => refetch(),
    clock,
    listRequest,
    openList: () => setListRequest({}),
    closeList: () => setListRequest(null),
  };
  return <CaptionsContext value={captions}>{children}</CaptionsContext>;
}
