import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';
import { hasContent } from '../../../../../domain/commentRules';
import type { Comment } from '../../../../../domain/schemas/comments';
import { LinkedText } from '../../../../shared/links/LinkedText';
import { MEDIA_COLORS } from '../../../../shared/theme/palette';
import { defineStyles } from '../../../../shared/theme/theme';
import { Text } from '../../../../shared/ui/Text';
import { findMentions, type Mentionable } from '../../audience/mentions';
import { getPinAppearance, PIN_COLORS } from '../../audience/pinAppearance';
import { useIsTeam, useMentionablePeople } from '../../audience/useAudience';
import { useFormatTime } from '../../session/useFormatTime';
import { FooterItem } from './FooterItem';

const COLLAPSED_LINE_COUNT = 8;
const MAX_UNCOLLAPSED_LINE_COUNT = 12;
const MAX_UNCOLLAPSED_LENGTH = 700;
// Nested text has no padding on a phone, so a chip is padded with no-break spaces.
const CHIP_PADDING = '\u00a0';

function isLongText(text: string): boolean {
  return (
    text.length > MAX_UNCOLLAPSED_LENGTH ||
    text.split('\n').length > MAX_UNCOLLAPSED_LINE_COUNT
  );
}

function highlightMentions(text: string, people: Mentionable[]): ReactNode {
  const nodes: ReactNode[] = [];
  let offset = 0;
  for (const { start, end } of findMentions(text, people)) {
    if (start >= offset) {
      nodes.push(
        text.slice(offset, start),
        <Text key={start} weight="semibold" color="tint">
          {text.slice(start, end)}
        </Text>,
      );
      offset = end;
    }
  }
  return [...nodes, text.slice(offset)];
}

function usePositionLabel(comment: Comment): string | null {
  const { t } = useTranslation('playback');
  const formatTime = useFormatTime();
  const { timecodeMs, frame, endTimecodeMs, endFrame, page } = comment;
  if (timecodeMs === null) {
    return page ? t('pages.name', { page }) : null;
  }
  const start = formatTime({ timecodeMs, frame });
  if (endTimecodeMs === null) {
    return start;
  }
  const end = formatTime({ timecodeMs: endTimecodeMs, frame: endFrame });
  // The isolate keeps the start before the end in a right-to-left comment.
  return `\u2066${start} – ${end}\u2069`;
}

interface ChipProps {
  text: string;
  label: string;
  style: StyleProp<TextStyle>;
  onPress: () => void;
}

function InlineChip({ text, label, style, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Text
        role="button"
        aria-label={label}
        size={12}
        weight="bold"
        tabular
        onPress={onPress}
        style={[styles.chip, style]}
      >
        {CHIP_PADDING + text + CHIP_PADDING}
      </Text>{' '}
    </>
  );
}

function PinChip({
  comment,
  onPress,
}: {
  comment: Comment;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('comments');
  const { series, textKey } = getPinAppearance(comment, useIsTeam());
  const number = comment.pinNumber ?? '';
  return (
    <InlineChip
      text={t(`pins.${textKey}.chip`, { number })}
      label={t(`pins.${textKey}.show`, { number })}
      style={[styles.pinChip, { backgroundColor: PIN_COLORS[series] }]}
      onPress={onPress}
    />
  );
}

interface Props {
  comment: Comment;
  isMuted: boolean;
  onSelect: () => void;
  onOpenLink: (url: string) => void;
}

export function CommentBody({
  comment,
  isMuted,
  onSelect,
  onOpenLink,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('comments');
  const positionLabel = usePositionLabel(comment);
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [comment.id]);
  const mentionedPeople = useMentionablePeople('project').filter(({ id }) =>
    comment.mentionedUserIds.includes(id),
  );
  const isLong = isLongText(comment.text);
  const isErased = !hasContent(comment);
  if (!comment.text && !positionLabel && !comment.anchor && !isErased) {
    return null;
  }

  return (
    <>
      <Text
        color={isMuted || isErased ? 'inkSoft' : 'ink'}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        style={styles.body}
      >
        {positionLabel !== null && (
          <InlineChip
            style={styles.timeChip}
            text={positionLabel}
            label={t('goToTime', { time: positionLabel })}
            onPress={onSelect}
          />
        )}
        {comment.anchor && <PinChip comment={comment} onPress={onSelect} />}
        {isErased && t('erased')}
        <LinkedText
          text={comment.text}
          onOpenLink={onOpenLink}
          renderPlainText={text => highlightMentions(text, mentionedPeople)}
        />
      </Text>
      {isLong && (
        <FooterItem
          color="tint"
          label={t(isExpanded ? 'showLess' : 'showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  // Clipping keeps stacked combining marks out of the neighbouring rows.
  body: { marginTop: 1, overflow: 'hidden' },
  chip: { lineHeight: 20, padding: 2, marginRight: 2, borderRadius: 4 },
  timeChip: { color: colors.tint, backgroundColor: colors.tintWash },
  pinChip: { color: MEDIA_COLORS.onPin },
}));
