import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  applyFieldPatch,
  type AssetFields,
} from '../../../../domain/fieldPatch';
import { MAX_TAGS_PER_ASSET } from '../../../../domain/limits';
import {
  tagSchema,
  TOO_MANY_TAGS_MESSAGE,
  type FieldPatch,
} from '../../../../domain/schemas/assets';
import { toNameKey } from '../../../../domain/text';
import { SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Sheet } from '../../../shared/ui/Sheet';
import { TextField } from '../../../shared/ui/TextField';
import { selectAssets } from '../../../sync/selectors';
import { useSyncState } from '../../../sync/syncContext';
import { useRecentTags } from '../hooks/useRecentTags';
import {
  buildTagPatch,
  countTags,
  setDraftTag,
  type TagDraft,
} from '../tagChoices';
import { stripTagPrefix } from '../tagText';
import { TagChoiceList } from './TagChoiceList';

const EMPTY_DRAFT: TagDraft = new Map();

interface Props {
  visible: boolean;
  projectId: string;
  assets: readonly AssetFields[];
  /** Called once with all the changes, just before `onClose`, and only if there are any. */
  onChange: (patch: FieldPatch) => void;
  onClose: () => void;
}

export function TagSheet({
  visible,
  projectId,
  assets,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation(['fields', 'common']);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [query, setQuery] = useState('');
  const [error, setError] = useState<string | undefined>();
  const { rememberTags } = useRecentTags(projectId);
  const projectAssets = useSyncState(state =>
    visible ? selectAssets(state, projectId) : null,
  );
  const projectTags = countTags(projectAssets?.values() ?? []);

  const changeQuery = (text: string): void => {
    setQuery(text);
    setError(undefined);
  };

  /** Returns the new draft, or null after showing why the change is invalid. */
  const changeTag = (text: string, isAdded: boolean): TagDraft | null => {
    const parsed = tagSchema.safeParse(text);
    if (!parsed.success) {
      setError(parsed.error.issues[0]?.message);
      return null;
    }
    const tag = projectTags.get(toNameKey(parsed.data))?.tag ?? parsed.data;
    const nextDraft = setDraftTag(draft, tag, isAdded);
    const patch = buildTagPatch(assets, nextDraft) ?? {};
    // When only some assets are full, the server refuses those and the report names them.
    if (
      assets.every(
        asset => applyFieldPatch(asset, patch).tags.length > MAX_TAGS_PER_ASSET,
      )
    ) {
      setError(TOO_MANY_TAGS_MESSAGE);
      return null;
    }
    setDraft(nextDraft);
    changeQuery('');
    return nextDraft;
  };

  const saveDraft = (finalDraft: TagDraft): void => {
    const patch = buildTagPatch(assets, finalDraft);
    if (patch) {
      rememberTags(patch.addTags ?? []);
      onChange(patch);
    }
    setDraft(EMPTY_DRAFT);
    changeQuery('');
    onClose();
  };

  const typedTag = stripTagPrefix(query);
  const hasQuery = typedTag.trim() !== '';
  const saveWithTypedTag = (): void => {
    const finalDraft = hasQuery ? changeTag(typedTag, true) : draft;
    if (finalDraft) {
      saveDraft(finalDraft);
    }
  };

  return (
    <Sheet
      visible={visible}
      layout="fill"
      title={t('tags')}
      action={
        <Button
          variant="plain"
          label={t('common:done')}
          onPress={saveWithTypedTag}
        />
      }
      onClose={() => saveDraft(draft)}
    >
      <View style={styles.input}>
        <TextField
          hideLabel
          label={t('tagSheet.input')}
          placeholder={t('tagSheet.input')}
          leading={<Icon name="sell-outline" size={18} color="inkSoft" />}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          value={query}
          error={error}
          onChangeText={changeQuery}
          onSubmitEditing={() =>
            hasQuery ? changeTag(typedTag, true) : saveDraft(draft)
          }
        />
      </View>
      <TagChoiceList
        assets={assets}
        projectTags={projectTags}
        draft={draft}
        query={typedTag}
        onChangeTag={changeTag}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
});
