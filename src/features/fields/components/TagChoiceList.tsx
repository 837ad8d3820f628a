import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { AssetFields } from '../../../../domain/fieldPatch';
import { toNameKey } from '../../../../domain/text';
import { SPACE } from '../../../shared/theme/metrics';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Row';
import { listTagChoices, type TagDraft, type TagCount } from '../tagChoices';

/** Typing narrows the list to reach the rest. */
const MAX_VISIBLE_CHOICES = 100;

interface Props {
  assets: readonly AssetFields[];
  projectTags: ReadonlyMap<string, TagCount>;
  draft: TagDraft;
  query: string;
  onChangeTag: (tag: string, isAdded: boolean) => void;
}

export function TagChoiceList({
  assets,
  projectTags,
  draft,
  query,
  onChangeTag,
}: Props): ReactNode {
  const { t } = useTranslation('fields');
  const choices = listTagChoices(assets, projectTags, draft, query);
  const queryKey = toNameKey(query);
  const isNewTag =
    queryKey !== '' && !choices.some(({ tag }) => toNameKey(tag) === queryKey);

  if (choices.length === 0 && !isNewTag) {
    return (
      <EmptyState
        icon="sell-outline"
        title={t('tagSheet.emptyTitle')}
        message={t('tagSheet.emptyMessage')}
      />
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {isNewTag && (
        <Row
          icon="add"
          color="tint"
          label={t('tagSheet.add', { tag: query.trim() })}
          onPress={() => onChangeTag(query, true)}
        />
      )}
      {choices.slice(0, MAX_VISIBLE_CHOICES).map(({ tag, assetCount }) => {
        const isOnAll = assetCount === assets.length;
        const isMixed = assetCount > 0 && !isOnAll;
        const checkedIcon = isMixed ? 'indeterminate-check-box' : 'check-box';
        return (
          <Row
            key={tag}
            role="checkbox"
            aria-checked={isMixed ? 'mixed' : isOnAll}
            label={tag}
            value={
              isMixed
                ? t('tagSheet.partial', {
                    count: assetCount,
                    total: assets.length,
                  })
                : undefined
            }
            leading={
              assetCount > 0 ? (
                <Icon name={checkedIcon} color="tint" />
              ) : (
                <Icon name="check-box-outline-blank" color="inkSoft" />
              )
            }
            onPress={() => onChangeTag(tag, !isOnAll)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
