import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { IconButton } from '../../../../shared/ui/IconButton';
import { InlineError } from '../../../../shared/ui/InlineError';
import { Text } from '../../../../shared/ui/Text';
import { useProject } from '../../../../sync/overviewHooks';
import { useComposerText } from '../hooks/useComposerText';
import { useDraftState } from '../../drafts/useDraft';
import { useIsComposing } from '../hooks/useIsComposing';
import { useSendDraft } from '../hooks/useSendDraft';
import { useStageMode } from '../../session/useStageMode';
import {
  useCommentSession,
  useCommentTarget,
} from '../../session/sessionContext';
import { AnchorHint } from './AnchorHint';
import { AttachButton } from './AttachButton';
import { AudienceControl } from './AudienceControl';
import { ComposerInput } from './ComposerInput';
import { ComposerStrip } from './ComposerStrip';
import { ComposerTargetBar } from './ComposerTargetBar';
import { DraftAttachments } from './DraftAttachments';
import { EmojiSheet } from './EmojiSheet';
import { MarkingButtons } from './MarkingButtons';
import { MentionSuggestions } from './MentionSuggestions';
import { PositionChips } from './PositionChips';
import { RefusalNotice } from './RefusalNotice';
import { SendButton } from './SendButton';

interface Props {
  /** Set while two versions are on screen, to say which one takes the comment. */
  versionNumber?: number;
  /** The input scrolls after two lines instead of four. */
  hasCompactInput?: boolean;
}

/** One line at rest. It gains a toolbar and Send once the user starts a comment. */
function DraftEditor({
  versionNumber,
  hasCompactInput = false,
}: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('comments');
  const { store } = useCommentSession();
  const composerText = useComposerText();
  const { canSend, draftError, sendDraft } = useSendDraft();
  const [isEmojiSheetOpen, setIsEmojiSheetOpen] = useState(false);
  const attachmentCount = useDraftState(draft => draft.files.length);
  const isExpanded = useIsComposing();
  const [firstSuggestion] = composerText.suggestedPeople;
  const isMentioning = firstSuggestion !== undefined;
  const requestFocus = (): void => store.setState({ isFocusRequested: true });

  return (
    <>
      <RefusalNotice />
      <ComposerTargetBar />
      <ComposerStrip
        key={isMentioning ? 'mentions' : 'parts'}
        attachmentCount={attachmentCount}
      >
        {isMentioning ? (
          <MentionSuggestions
            people={composerText.suggestedPeople}
            onSelect={person => {
              composerText.completeMention(person);
              requestFocus();
            }}
          />
        ) : (
          <>
            <PositionChips />
            <DraftAttachments />
          </>
        )}
      </ComposerStrip>
      <View style={styles.inputRow}>
        <ComposerInput
          versionNumber={versionNumber}
          isCompact={hasCompactInput}
          text={composerText.text}
          selection={composerText.caretRequest}
          isInvalid={draftError !== undefined}
          onChangeText={composerText.changeText}
          onChangeSelection={composerText.changeSelection}
          onSubmit={() =>
            firstSuggestion
              ? composerText.completeMention(firstSuggestion)
              : sendDraft()
          }
        />
        {isExpanded ? (
          <SendButton disabled={!canSend} onPress={sendDraft} />
        ) : (
          <>
            <MarkingButtons drawOnly />
            <AttachButton />
          </>
        )}
      </View>
      {draftError !== undefined && (
        <View style={styles.error}>
          <InlineError message={draftError} />
        </View>
      )}
      <View style={styles.toolbar}>
        <AudienceControl isExpanded={isExpanded} />
        {isExpanded && (
          <>
            <IconButton
              icon="mood-outline"
              label={t('emoji.title')}
              onPress={() => setIsEmojiSheetOpen(true)}
            />
            <MarkingButtons />
            <AttachButton />
          </>
        )}
      </View>
      <EmojiSheet
        visible={isEmojiSheetOpen}
        onSelect={composerText.insertText}
        onClose={() => setIsEmojiSheetOpen(false)}
        onClosed={requestFocus}
      />
    </>
  );
}

export function CommentComposer(props: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('comments');
  const { asset, version } = useCommentTarget();
  const project = useProject(asset.projectId);
  const stageMode = useStageMode();
  if (!project) {
    return null;
  }
  if (!project.permissions.includes('comment')) {
    return (
      <View style={styles.composer}>
        <Text size={13} color="inkSoft" centered style={styles.readOnlyNotice}>
          {t(project.archived ? 'composer.archived' : 'composer.turnedOff')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.composer}>
      {stageMode === 'anchor' ? (
        <AnchorHint />
      ) : (
        <DraftEditor key={version.versionId} {...props} />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  composer: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  readOnlyNotice: { padding: SPACE.md },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingTop: 8,
    paddingLeft: SPACE.md,
    paddingRight: 4,
  },
  error: { paddingHorizontal: SPACE.md, paddingTop: 4 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: 4,
  },
}));
