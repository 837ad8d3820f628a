import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Collection } from '../../../../../domain/schemas/collections';
import { Button } from '../../../../shared/ui/Button';
import { useShowToast } from '../../../../shared/ui/Toast';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import type { CollectionDraft } from '../../hooks/useQueryControls';

interface Props {
  collection: Collection;
  draft: CollectionDraft;
}

/** Reset and Save, for a collection whose filter or view the viewer has changed. */
export function DraftActions({ collection, draft }: Props): ReactNode {
  const { t } = useTranslation(['browser', 'common']);
  const showToast = useShowToast();
  const actions = useCollectionActions(collection.projectId);
  const saving = useMutation({
    mutationFn: () => actions.updateCollection(collection.id, draft.content),
    onSuccess: () => {
      draft.discardChanges();
      showToast({ message: t('collection.saved', { name: collection.name }) });
    },
    onError: actions.showError,
  });
  return (
    <View style={styles.actions}>
      <Button
        variant="quiet"
        label={t('collection.reset')}
        onPress={draft.discardChanges}
      />
      <Button
        variant="plain"
        label={t('common:save')}
        aria-label={t('collection.saveChanges')}
        busy={saving.isPending}
        onPress={() => saving.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: 4 },
});
