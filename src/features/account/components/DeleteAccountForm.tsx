import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { formatEmail } from '../../../../domain/emailDomain';
import type { User } from '../../../../domain/schemas/auth';
import { emailSchema } from '../../../../domain/schemas/common';
import type { Overview } from '../../../../domain/schemas/sync';
import { useApi } from '../../../shared/api/viewerContext';
import { useSubmittedForm } from '../../../shared/hooks/useSubmittedForm';
import { useLiveShareQuestion } from '../../../shared/liveShares/useLiveShareQuestion';
import { Button } from '../../../shared/ui/Button';
import { InlineError } from '../../../shared/ui/InlineError';
import { Text } from '../../../shared/ui/Text';
import { useSyncState } from '../../../sync/syncContext';
import { EmailField } from '../../auth/components/CredentialFields';
import { deleteAccount } from '../api/accountApi';
import { useWipeAccount } from '../hooks/useWipeAccount';

function listSoleWorkspaceNames(
  { workspaces, people }: Overview,
  userId: string,
): string[] {
  return workspaces
    .filter(
      ({ id }) =>
        !people.some(
          person => person.workspaceId === id && person.id !== userId,
        ),
    )
    .map(({ name }) => name);
}

export function DeleteAccountForm({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const api = useApi();
  const wipeAccount = useWipeAccount();
  const shareQuestion = useLiveShareQuestion({});
  const overview = useSyncState(state => state.overview);
  const soleWorkspaceNames = overview
    ? listSoleWorkspaceNames(overview, user.id)
    : [];
  const { form, submitForm, isSubmitting, submitError } = useSubmittedForm(
    z.object({
      email: emailSchema.refine(email => email === user.email, t('mismatch')),
    }),
    { email: '' },
    async () => {
      await deleteAccount(api, { revokeShares: shareQuestion.revokeShares });
      await wipeAccount();
    },
  );

  return (
    <View style={styles.form}>
      <Text color="inkSoft">{t('message')}</Text>
      {soleWorkspaceNames.length > 0 && (
        <Text weight="medium" color="rejected">
          {t('soleWorkspaces', {
            count: soleWorkspaceNames.length,
            names: soleWorkspaceNames.join(', '),
          })}
        </Text>
      )}
      {shareQuestion.element}
      <EmailField
        control={form.control}
        name="email"
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        hint={t('confirmHint', { email: formatEmail(user.email) })}
      />
      <InlineError message={submitError} />
      <Button
        variant="destructive"
        label={t('submit')}
        disabled={!overview || !shareQuestion.isAnswered}
        busy={isSubmitting}
        onPress={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
});
