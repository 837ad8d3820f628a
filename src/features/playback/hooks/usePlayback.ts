import { pick } from 'es-toolkit';
import { useContext, useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Version } from '../../../../domain/schemas/assets';
import {
  SigningPeriodContext,
  useIsOnline,
  useViewer,
} from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import {
  createDocumentPaging,
  type DocumentPaging,
  type PageOffsets,
} from '../documentPaging';
import { PlaybackController } from '../engine/playbackController';
import { PlaybackObserverContext, watchPlayedRanges } from '../playedRanges';
import { LOOP_PREFERENCE } from '../preferences';
import type { Resolution } from '../renditionChoice';
import { useClip, type ClipStatus } from './useClip';
import { usePagePicture } from './usePagePicture';
import { useFindResumePoint } from './useResumePoints';
import { useZoom, type Zoom } from './useZoom';

/** The state that the stage, the transport and the keyboard share. */
export interface Playback {
  /** Undefined when the asset is deleted or has not loaded. */
  version: Version | undefined;
  /** What the stage shows: `version`, or a document's page as a still. */
  picture: Version | undefined;
  /** Null for anything but a document. */
  paging: DocumentPaging | null;
  /** Where each document was left, since the Player opened. */
  pagesByAssetId: Record<string, number>;
  setPagesByAssetId: (pages: Record<string, number>) => void;
  controller: PlaybackController;
  zoom: Zoom;
  clipStatus: ClipStatus;
  speed: number;
  setSpeed: (speed: number) => void;
  resolution: Resolution;
  setResolution: (resolution: Resolution) => void;
  /** Null for each file's default sound. */
  programmeId: string | null;
  setProgrammeId: (programmeId: string) => void;
  retryLoad: () => void;
  /** These two are for a version that plays beside another. */
  isSilenced?: boolean;
  skipsAudioFocus?: boolean;
}

const VIEW_SETTING_NAMES = [
  'zoom',
  'pagesByAssetId',
  'setPagesByAssetId',
  'speed',
  'setSpeed',
  'resolution',
  'setResolution',
  'programmeId',
  'setProgrammeId',
] as const;

function useViewSettings(
  assetId: string,
): Pick<Playback, (typeof VIEW_SETTING_NAMES)[number]> {
  const [speed, setSpeed] = useState(1);
  const [pagesByAssetId, setPagesByAssetId] = useState({});
  const [resolution, setResolution] = useState<Resolution>('auto');
  const [programmeId, setProgrammeId] = useState<string | null>(null);
  return {
    zoom: useZoom(assetId),
    pagesByAssetId,
    setPagesByAssetId,
    speed,
    setSpeed,
    resolution,
    setResolution,
    programmeId,
    setProgrammeId,
  };
}

/**
 * A new `assetId` starts afresh, apart from speed, resolution and sound. A new `version` of the same
 * asset keeps frame, page, zoom and pan. Playback stops when `isActive` turns false.
 * With `primary`, it shares that playback's page, zoom and those three.
 */
export function usePlayback(
  assetId: string,
  version: Version | undefined,
  isActive: boolean,
  {
    primary,
    pageOffsets,
  }: { primary?: Playback; pageOffsets?: PageOffsets } = {},
): Playback {
  const { frameSeekPoint } = useDevice();
  const isOnline = useIsOnline();
  const { api, mediaGrant, watermark } = useViewer();
  const signingPeriodStartMs = useContext(SigningPeriodContext);
  const [isLooping] = usePreference(LOOP_PREFERENCE);
  const ownSettings = useViewSettings(assetId);
  const settings = pick(primary ?? ownSettings, VIEW_SETTING_NAMES);
  const { speed, setResolution, pagesByAssetId, setPagesByAssetId } = settings;
  const { clip, clipStatus, reloadClip } = useClip(version);
  const findResumePoint = useFindResumePoint();
  const paging = createDocumentPaging(
    version?.pageCount,
    pagesByAssetId[assetId] ?? 1,
    page => setPagesByAssetId({ ...pagesByAssetId, [assetId]: page }),
    pageOffsets,
  );
  const { picture } = usePagePicture(version, paging?.page);

  const createEntry = () => {
    const controller = new PlaybackController(
      frameSeekPoint,
      clip,
      findResumePoint(version?.versionId),
    );
    controller.store.setState({
      // A watermarked video starts at the size that is quickest to encode, and steps up once buffered.
      bitsPerSecond: watermark ? 0 : api.bandwidth.getBitsPerSecond(),
    });
    return { assetId, controller };
  };
  const [entry, setEntry] = useState(createEntry);
  if (entry.assetId !== assetId) {
    setEntry(createEntry());
  }
  const { controller } = entry;

  const versionId = version?.versionId;
  useLayoutEffect(
    () => controller.transfer.setClip(clip, versionId),
    [controller, clip, versionId],
  );

  useLayoutEffect(
    () => controller.applySettings({ speed, isLooping }),
    [controller, speed, isLooping],
  );

  useEffect(() => {
    if (!isActive) {
      controller.pause();
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        controller.pause();
      }
    });
    return () => subscription.remove();
  }, [controller, isActive]);

  const observer = useContext(PlaybackObserverContext);
  useEffect(
    () =>
      observer ? watchPlayedRanges(controller.store, observer) : undefined,
    [controller, observer],
  );

  // A source that failed may load with a new connection or a newly signed URL.
  useEffect(() => {
    if (isOnline) {
      controller.store.setState({ failedKeys: [], stalledKeys: [] });
    }
  }, [controller, isOnline, mediaGrant, signingPeriodStartMs]);

  return {
    ...settings,
    version,
    picture: picture ?? version,
    paging,
    controller,
    clipStatus,
    setResolution: nextResolution => {
      controller.store.setState({ needsExactFrame: false, stalledKeys: [] });
      setResolution(nextResolution);
    },
    retryLoad: () => {
      controller.store.setState({ failedKeys: [] });
      reloadClip();
    },
  };
}
