import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE } from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Button } from '../../../../shared/ui/Button';
import { InlineError } from '../../../../shared/ui/InlineError';
import { Text } from '../../../../shared/ui/Text';
import { useShowToast } from '../../../../shared/ui/Toast';
import { useSync } from '../../../../sync/syncContext';
import { describeCommentEdit } from '../../describeCommentEdit';
import { restoreDraft } from '../../drafts/draftRequest';
import { isComposerInUse } from '../../drafts/drafts';
import { useDraftAccess } from '../../drafts/useDraft';
import { useCommentTarget } from '../../session/sessionContext';
import { useCrop } from '../../session/useCrop';
import { useRefusedEdit } from '../hooks/useRefusedEdit';

/** A comment edit that the server refused, with a way to try again. */
export function RefusalNotice(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['comments', 'common']);
  const sync = useSync();
  const showToast = useShowToast();
  const { version } = useCommentTarget();
  const { getDraft, dispatchDraft } = useDraftAccess();
  const { setCrop } = useCrop(version);
  const edit = useRefusedEdit();
  if (!edit) {
    return null;
  }

  const moveToComposer = (): void => {
    if (isComposerInUse(getDraft())) {
      showToast({ message: t('composer.restoreBlocked') });
    } else if (edit.type === 'createComment') {
      dispatchDraft({ type: 'restore', draft: restoreDraft(edit) });
      setCrop(edit.request.crop ?? null);
      sync.discardRefusedEdit(edit, { keepFiles: true });
    }
  };

  return (
    <View style={styles.notice}>
      <View style={styles.texts}>
        <InlineError
          message={t('composer.notSent', { reason: edit.refusal ?? '' })}
        />
        <Text size={12} color="inkSoft" numberOfLines={2} selectable>
          {describeCommentEdit(edit)}
        </Text>
      </View>
      {edit.type === 'createComment' && (
        <Button
          variant="plain"
          label={t('common:edit')}
          onPress={moveToComposer}
        />
      )}
      <Button
        variant="quiet"
        label={t('common:discard')}
        onPress={() => sync.discardRefusedEdit(edit)}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: 4,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  texts: { flex: 1, gap: 2, paddingVertical: SPACE.sm },
}));
