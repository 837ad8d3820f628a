import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import {
  approvalSettingsSchema,
  type ApprovalRequest,
  type ApprovalSettings,
  type ApproverCandidate,
} from '../../../../../domain/schemas/approvals';
import type { Asset } from '../../../../../domain/schemas/assets';
import { canReviewMedia } from '../../../../../domain/shareRules';
import { useApi, useIsOnline } from '../../../../shared/api/viewerContext';
import { useSubmittedForm } from '../../../../shared/hooks/useSubmittedForm';
import { useGoBack } from '../../../../shared/navigation/useGoBack';
import { SPACE } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/Button';
import { DiscardGuard } from '../../../../shared/ui/DiscardGuard';
import { FormField } from '../../../../shared/ui/FormField';
import { FormFooter } from '../../../../shared/ui/FormFooter';
import { InlineError } from '../../../../shared/ui/InlineError';
import { SectionTitle } from '../../../../shared/ui/RowGroup';
import { ScrollBody } from '../../../../shared/ui/ScrollBody';
import { Text } from '../../../../shared/ui/Text';
import { useShowToast } from '../../../../shared/ui/Toast';
import { useVersionCheck } from '../../../../sync/useVersionCheck';
import { createRequest, updateRequest } from '../../api/approvalsApi';
import {
  buildApprovalUpdate,
  buildFormValues,
  getDeviceTimeZone,
  resolvePeople,
} from '../../approvalForm';
import { formatNames } from '../../describeRequest';
import { useStoreRequest } from '../../hooks/useApprovalQueries';
import { ApproverSection } from './ApproverSection';
import { RequestSection } from './RequestSection';

interface Props {
  /** The request to change. The form starts from its first value. */
  request: ApprovalRequest | undefined;
  /** The assets of a new request. */
  assets: Asset[];
  candidates: ApproverCandidate[];
  hasWatermarkedLink: boolean;
  canShare: boolean;
}

export function ApprovalEditor({
  request,
  assets,
  candidates,
  hasWatermarkedLink,
  canShare,
}: Props): ReactNode {
  const { t } = useTranslation(['approvals', 'common']);
  const api = useApi();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const storeRequest = useStoreRequest();
  const checkVersions = useVersionCheck(assets);
  const [newRequestId] = useState(() => createUuid());
  const [initialValues] = useState(() =>
    buildFormValues(request, hasWatermarkedLink),
  );
  const [isSaved, setIsSaved] = useState(false);

  const saveRequest = async (settings: ApprovalSettings): Promise<void> => {
    await checkVersions();
    const saved = await (request
      ? updateRequest(
          api,
          request.id,
          buildApprovalUpdate(initialValues, settings),
        )
      : createRequest(api, {
          ...settings,
          id: newRequestId,
          assetIds: assets.map(({ id }) => id),
          timeZone: getDeviceTimeZone(),
        }));
    await storeRequest(saved);
    if (!request) {
      showToast({
        message: t('sent', { names: formatNames(saved.approvers) }),
      });
    }
    setIsSaved(true);
  };
  const { form, submitForm, isSubmitting, submitError } = useSubmittedForm(
    approvalSettingsSchema,
    initialValues,
    saveRequest,
  );
  const { control } = form;
  const { errors } = useFormState({ control });
  const { field: approvers } = useController({ control, name: 'approvers' });

  // Runs after DiscardGuard has unmounted.
  const closeEditor = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isSaved) {
      closeEditor();
    }
  }, [isSaved]);

  const outsiders = resolvePeople(approvers.value, candidates).filter(
    ({ role }) => role === null,
  );
  const newOutsiders = outsiders.filter(
    ({ email }) => !initialValues.approvers.includes(email),
  );
  const unviewableAsset = assets.find(asset => !canReviewMedia(asset, false));
  const requestError =
    submitError && !isOnline ? t('editor.offline') : submitError;
  return (
    <>
      <ScrollBody>
        <ApproverSection
          candidates={candidates}
          emails={approvers.value}
          onChange={approvers.onChange}
        />
        {!canShare && newOutsiders.length > 0 && (
          <InlineError
            message={t('audience.cannotShare', {
              names: formatNames(newOutsiders),
            })}
          />
        )}
        {unviewableAsset && outsiders.length > 0 && (
          <Text size={12} color="needsReview">
            {t('audience.noPreview', { name: unviewableAsset.name })}
          </Text>
        )}
        <RequestSection
          control={control}
          showsWatermark={canShare && outsiders.length > 0}
        />
        <View style={styles.message}>
          <SectionTitle>{t('editor.message')}</SectionTitle>
          <FormField
            multiline
            hideLabel
            control={control}
            name="message"
            label={t('editor.message')}
            placeholder={t('editor.messagePlaceholder')}
          />
        </View>
      </ScrollBody>
      <FormFooter error={Object.values(errors)[0]?.message ?? requestError}>
        <Button
          label={
            request
              ? t('common:save')
              : t('editor.send', { count: approvers.value.length })
          }
          busy={isSubmitting}
          onPress={submitForm}
        />
      </FormFooter>
      {!isSaved && <DiscardGuard control={control} />}
    </>
  );
}

const styles = StyleSheet.create({ message: { gap: SPACE.xs } });
