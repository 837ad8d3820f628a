import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { NoteMarks } from '../../../../../domain/markPlacement';
import type { NoteTimes } from '../../../../../domain/notePlacement';
import type { Version } from '../../../../../domain/schemas/assets';
import type { Comment } from '../../../../../domain/schemas/comments';
import {
  RADIUS,
  READABLE_WIDTH,
  SPACE,
} from '../../../../shared/theme/metrics';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { RegionOutline } from '../../../annotations/components/RegionOutline';
import { SvgStrokes } from '../../../annotations/components/SvgStrokes';
import { ExactFrame } from '../../../changes/components/ExactFrame';
import { StageTheme } from '../../../playback/components/StageTheme';
import type { Position } from '../../../playback/engine/clip';
import { usePagePicture } from '../../../playback/hooks/usePagePicture';
import {
  toTimedClip,
  useTimeFormatter,
} from '../../../playback/hooks/useTimeFormatter';
import { hasPicture } from '../../../playback/mediaKinds';
import { fitPicture, type Size } from '../../../playback/zoomGeometry';
import { useCommentTarget } from '../../session/sessionContext';
import type { NoteOrigin } from '../../session/threads';
import { FooterItem } from './FooterItem';

const DOT_SIZE = 10;

interface Side {
  version: Version;
  times: NoteTimes;
}

function getPosition({ timecodeMs, frame }: NoteTimes): Position | null {
  return timecodeMs === null ? null : { positionMs: timecodeMs, frame };
}

function hasFrame({ version, times }: Side): boolean {
  return (
    hasPicture(version) &&
    (version.kind === 'image') === (times.timecodeMs === null)
  );
}

function useFormatCaption(): (side: Side) => string {
  const { t } = useTranslation('comments');
  const formatPosition = useTimeFormatter();
  return ({ version, times }) => {
    const position = getPosition(times);
    return compact([
      t('earlier.version', { number: version.versionNumber }),
      position && formatPosition(toTimedClip(version), position),
    ]).join(' · ');
  };
}

/** The note's drawing, and its pin as a dot or an outline. */
function MarkLayer({
  marks: { anchor, annotation },
  size,
}: {
  marks: NoteMarks;
  size: Size;
}): ReactNode {
  const scale = useSharedValue(1);
  const corner = anchor && {
    left: anchor.x * size.width,
    top: anchor.y * size.height,
  };
  return (
    <>
      {annotation && <SvgStrokes {...size} strokes={annotation.strokes} />}
      {corner && anchor.w && anchor.h ? (
        <RegionOutline
          scale={scale}
          color={MEDIA_COLORS.pin}
          bounds={{
            ...corner,
            width: anchor.w * size.width,
            height: anchor.h * size.height,
          }}
        />
      ) : (
        corner && <View style={[styles.dot, corner]} />
      )}
    </>
  );
}

function FrameCard({
  side,
  size,
  marks,
  isCutOut,
}: {
  side: Side;
  size: Size;
  marks?: NoteMarks;
  isCutOut?: boolean;
}): ReactNode {
  const { t } = useTranslation('changes');
  const formatCaption = useFormatCaption();
  const pictureSize = fitPicture(side.version, size);
  return (
    <View style={[styles.card, size]}>
      {isCutOut ? (
        <View style={styles.cutOut}>
          <Icon name="content-cut" size={16} color="rejected" />
          <Text size={13} weight="semibold">
            {t('kinds.removed')}
          </Text>
        </View>
      ) : (
        <View style={pictureSize}>
          <ExactFrame
            version={side.version}
            position={getPosition(side.times)}
            width={pictureSize.width}
          />
          {marks && <MarkLayer marks={marks} size={pictureSize} />}
        </View>
      )}
      <Text size={11} weight="semibold" tabular style={styles.caption}>
        {formatCaption(side)}
      </Text>
    </View>
  );
}

interface Props {
  /** With its times in the version on screen. */
  note: Comment;
  origin: NoteOrigin;
  onPress: () => void;
}

/** The frame that a note was written on, beside its counterpart. A sound has only the link to Compare. */
export function BeforeAndAfter({ note, origin, onPress }: Props): ReactNode {
  const { t } = useTranslation('comments');
  const { version } = useCommentTarget();
  const formatCaption = useFormatCaption();
  const [rowWidth, setRowWidth] = useState(0);
  const earlierPage = usePagePicture(origin.version, note.page).picture;
  const currentPage = usePagePicture(version, note.page).picture;
  const before = {
    version: earlierPage ?? origin.version,
    times: origin.times,
  };
  const after = { version: currentPage ?? version, times: note };
  const label = t('earlier.compare', {
    before: formatCaption(before),
    after: formatCaption(after),
  });

  if (!hasFrame(before)) {
    return (
      origin.times.timecodeMs !== null && (
        <FooterItem
          icon="compare"
          color="tint"
          label={label}
          onPress={onPress}
        />
      )
    );
  }
  const width = (rowWidth - SPACE.xs) / 2;
  const size = {
    width,
    height: fitPicture(before.version, { width, height: width }).height,
  };
  return (
    <Touchable
      accessibilityHint={label}
      onPress={onPress}
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
      style={styles.row}
    >
      {rowWidth > 0 && (
        <StageTheme>
          <FrameCard side={before} size={size} marks={origin.marks} />
          {hasFrame(after) && origin.comparisonState !== 'pending' && (
            <FrameCard
              side={after}
              size={size}
              isCutOut={origin.placement?.hasCounterpart === false}
            />
          )}
        </StageTheme>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: READABLE_WIDTH,
    flexDirection: 'row',
    gap: SPACE.xs,
    marginTop: 8,
  },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: MEDIA_COLORS.stage,
    pointerEvents: 'none',
  },
  cutOut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: SPACE.sm,
  },
  caption: {
    position: 'absolute',
    top: 5,
    left: 5,
    paddingHorizontal: 5,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: MEDIA_COLORS.overlay,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 1,
    borderRadius: DOT_SIZE / 2,
    borderColor: MEDIA_COLORS.onPin,
    backgroundColor: MEDIA_COLORS.pin,
  },
});
