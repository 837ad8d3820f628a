import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../shared/api/requestError';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useGoBack } from '../../../shared/navigation/useGoBack';
import { Button } from '../../../shared/ui/Button';
import { Header } from '../../../shared/ui/Header';
import { LoadFailure } from '../../../shared/ui/LoadFailure';
import { Screen } from '../../../shared/ui/Screen';
import { ScrollBody } from '../../../shared/ui/ScrollBody';
import { SettingsSkeleton } from '../../../shared/ui/SettingsSkeleton';
import { Text } from '../../../shared/ui/Text';
import { FollowedFolderSection } from '../components/details/FollowedFolderSection';
import { LinkCard } from '../components/details/LinkCard';
import { ReceivedFileList } from '../components/details/ReceivedFileList';
import { RecipientList } from '../components/details/RecipientList';
import { ShareActions } from '../components/details/ShareActions';
import { SharedAssetList } from '../components/details/SharedAssetList';
import { SharedVersionList } from '../components/details/SharedVersionList';
import { HiddenAssetList } from '../components/HiddenAssetList';
import { ShareSummary } from '../components/ShareSummary';
import { ENGAGEMENT_REFRESH_MS } from '../engagement';
import { useShareDetails } from '../hooks/useShareQueries';
import { useUpdateShare } from '../hooks/useUpdateShare';

export function ShareDetailsScreen({
  route,
}: ScreenProps<'ShareDetails'>): ReactNode {
  const { t } = useTranslation(['shares', 'common']);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { data, error, refetch } = useShareDetails(
    route.params.shareId,
    useIsFocused() && ENGAGEMENT_REFRESH_MS,
  );
  const { mutate: saveChange } = useUpdateShare(
    route.params.shareId,
    data?.hiddenAssets,
  );
  const share = error && toRequestError(error).isRefusal ? undefined : data;

  const editButton = share && share.state !== 'revoked' && (
    <Button
      variant="plain"
      label={t('common:edit')}
      onPress={() =>
        navigation.navigate('ShareEditor', {
          projectId: share.projectId,
          shareId: share.id,
        })
      }
    />
  );
  return (
    <Screen>
      <Header
        title={t('details.title')}
        trailing={editButton}
        onBack={goBack}
      />
      {!share &&
        (error ? (
          <LoadFailure error={error} onRetry={refetch} />
        ) : (
          <SettingsSkeleton />
        ))}
      {share && (
        <ScrollBody>
          <ShareSummary share={share} />
          {share.paused && (
            <>
              <Text color="inkSoft">{t('details.pausedMessage')}</Text>
              <Button
                label={t('details.resume')}
                onPress={() => saveChange({ paused: false })}
              />
            </>
          )}
          {share.state !== 'revoked' && !share.paused && (
            <LinkCard share={share} />
          )}
          {share.folderId !== null && share.state !== 'revoked' && (
            <FollowedFolderSection share={share} />
          )}
          {(share.uploadFolderId !== null ||
            share.receivedFiles.length > 0) && (
            <ReceivedFileList share={share} />
          )}
          <RecipientList shareId={share.id} recipients={share.recipients} />
          {share.assets.length > 0 && <SharedAssetList share={share} />}
          {share.state !== 'revoked' && (
            <>
              <SharedVersionList share={share} />
              <HiddenAssetList
                assets={share.hiddenAssets.filter(
                  asset => asset.reason !== 'waiting',
                )}
                onShow={id => saveChange({ addedAssetIds: [id] })}
                onRemove={id => saveChange({ removedAssetIds: [id] })}
              />
              <ShareActions share={share} />
            </>
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
