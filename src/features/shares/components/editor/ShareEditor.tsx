import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { v4 as createUuid } from 'uuid';
import type { Project } from '../../../../../domain/schemas/projects';
import type { ShareDetails } from '../../../../../domain/schemas/shares';
import { useApi, useIsOnline } from '../../../../shared/api/viewerContext';
import { useSubmittedForm } from '../../../../shared/hooks/useSubmittedForm';
import { READABLE_WIDTH, SPACE } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/Button';
import { DiscardGuard } from '../../../../shared/ui/DiscardGuard';
import { FormField } from '../../../../shared/ui/FormField';
import { FormFooter } from '../../../../shared/ui/FormFooter';
import { LayeredScreens } from '../../../../shared/ui/LayeredScreens';
import { Screen } from '../../../../shared/ui/Screen';
import { selectProjectState } from '../../../../sync/selectors';
import { useSync } from '../../../../sync/syncContext';
import { useVersionCheck } from '../../../../sync/useVersionCheck';
import { createShare, updateShare } from '../../api/sharesApi';
import { useDraftAssets } from '../../hooks/useDraftAssets';
import { useRefreshShares } from '../../hooks/useShareQueries';
import {
  buildFormValues,
  buildShareUpdate,
  createShareFormSchema,
  omitDeletedAssetIds,
  type ShareDraft,
  type ShareFormValues,
} from '../../shareForm';
import { AccessSection } from './AccessSection';
import { AppearanceSection } from './AppearanceSection';
import { ContentSection } from './ContentSection';
import { NoPreviewWarning } from './NoPreviewWarning';
import { PermissionSection } from './PermissionSection';
import { SharePreview } from './SharePreview';
import { UploadSection } from './UploadSection';
import { WatermarkSection } from './WatermarkSection';

interface Props {
  header: ReactNode;
  project: Project;
  /** Undefined for a new share. The form starts from its first value. */
  currentShare: ShareDetails | undefined;
  initialAssetIds: string[];
  initialFolderId: string | undefined;
}

export function ShareEditor({
  header,
  project,
  currentShare,
  initialAssetIds,
  initialFolderId,
}: Props): ReactNode {
  const { t } = useTranslation(['shares', 'common']);
  const navigation = useNavigation();
  const api = useApi();
  const isOnline = useIsOnline();
  const refreshShares = useRefreshShares();
  const sync = useSync();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [share] = useState(currentShare);
  const [newShareId] = useState(() => createUuid());
  const [previewValues, setPreviewValues] = useState<ShareFormValues | null>(
    null,
  );
  const [savedShareId, setSavedShareId] = useState<string | null>(null);

  const saveDraft = async (draft: ShareDraft): Promise<void> => {
    await checkVersions();
    const assetIds = omitDeletedAssetIds(
      draft.settings.assetIds,
      selectProjectState(sync.store.getState(), project.id),
      share,
    );
    const settings = { ...draft.settings, assetIds };
    const savedShare = await (share
      ? updateShare(
          api,
          share.id,
          buildShareUpdate(share, { ...draft, settings }),
        )
      : createShare(api, {
          ...settings,
          id: newShareId,
          passcode: draft.passcode,
          projectId: project.id,
        }));
    await refreshShares();
    setSavedShareId(savedShare.id);
  };
  const { form, submitForm, isSubmitting, submitError } = useSubmittedForm(
    createShareFormSchema(share),
    buildFormValues(share, initialAssetIds, initialFolderId),
    saveDraft,
  );
  const { control } = form;
  const formState = useFormState({ control });
  const assets = useDraftAssets(project.id, share, control);
  const checkVersions = useVersionCheck(
    assets.filter(asset => asset.addsNewestVersion),
  );
  const showsAssets = useWatch({ control, name: 'content' }) !== 'none';
  const uploadSection = <UploadSection project={project} control={control} />;

  // Runs after DiscardGuard has unmounted.
  useEffect(() => {
    if (savedShareId) {
      // For a new share, `popTo` would close every screen above another share's page.
      const createAction = share ? StackActions.popTo : StackActions.replace;
      navigation.dispatch(
        createAction('ShareDetails', { shareId: savedShareId }),
      );
    }
  }, [navigation, share, savedShareId]);

  const requestError =
    submitError && !isOnline ? t('editor.offline') : submitError;
  const closePreview = (): void => setPreviewValues(null);
  const preview = previewValues && (
    <SharePreview
      project={project}
      values={previewValues}
      assets={assets}
      onClose={closePreview}
    />
  );
  return (
    <LayeredScreens overlay={preview} onCloseOverlay={closePreview}>
      <Screen>
        {header}
        <Animated.ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.column}
        >
          <FormField
            control={control}
            name="title"
            label={t('editor.title')}
            placeholder={t('editor.titlePlaceholder')}
          />
          <FormField
            multiline
            control={control}
            name="description"
            label={t('editor.description')}
            placeholder={t('editor.descriptionPlaceholder')}
          />
          <ContentSection
            project={project}
            assets={assets}
            hiddenAssets={currentShare?.hiddenAssets ?? []}
            control={control}
            scrollRef={scrollRef}
          />
          {!showsAssets && uploadSection}
          <AccessSection
            control={control}
            hasSavedPasscode={share?.hasPasscode ?? false}
          />
          {showsAssets && (
            <>
              <WatermarkSection
                control={control}
                hasCleanViews={
                  share?.watermark === false && share.viewCount > 0
                }
              />
              <PermissionSection control={control} />
              <NoPreviewWarning control={control} assets={assets} />
              {uploadSection}
            </>
          )}
          <AppearanceSection control={control} />
        </Animated.ScrollView>
        <FormFooter
          error={
            Object.keys(formState.errors).length > 0
              ? t('editor.invalid')
              : requestError
          }
        >
          <View style={styles.buttons}>
            <Button
              variant="outlined"
              icon="visibility-outline"
              label={t('editor.preview')}
              disabled={assets.length === 0}
              onPress={() => {
                Keyboard.dismiss();
                setPreviewValues(form.getValues());
              }}
              style={styles.button}
            />
            <Button
              label={t(share ? 'common:save' : 'editor.create')}
              busy={isSubmitting}
              onPress={submitForm}
              style={styles.button}
            />
          </View>
        </FormFooter>
        {savedShareId === null && <DiscardGuard control={control} />}
      </Screen>
    </LayeredScreens>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    padding: SPACE.md,
    gap: SPACE.md,
  },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
