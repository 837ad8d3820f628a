import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { emailListSchema } from '../../../../domain/emailList';
import {
  inviteRequestSchema,
  type InviteReply,
} from '../../../../domain/schemas/members';
import type { WorkspaceRole } from '../../../../domain/schemas/projects';
import { i18n } from '../../../i18n';
import { useApi } from '../../../shared/api/viewerContext';
import { useSubmittedForm } from '../../../shared/hooks/useSubmittedForm';
import { SPACE } from '../../../shared/theme/metrics';
import { Button } from '../../../shared/ui/Button';
import { FormField } from '../../../shared/ui/FormField';
import { InlineError } from '../../../shared/ui/InlineError';
import { Sheet } from '../../../shared/ui/Sheet';
import { useShowToast } from '../../../shared/ui/Toast';
import { useRefreshMembers } from '../../../sync/workspaceMembers';
import { inviteMembers } from '../api/membersApi';
import { ProjectSwitches } from './ProjectSwitches';
import { RolePicker } from './RolePicker';

const inviteFormSchema = inviteRequestSchema.extend({
  emails: emailListSchema.pipe(inviteRequestSchema.shape.emails),
});

function describeOutcome({ items, existingEmails }: InviteReply): string {
  const t = i18n.getFixedT(null, 'members', 'invite');
  const sentences = [
    items.length > 0 && t('sent', { count: items.length }),
    existingEmails.length > 0 &&
      t('existing', {
        count: existingEmails.length,
        email: existingEmails.join(', '),
      }),
  ];
  return sentences.filter(Boolean).join(' ');
}

interface Props {
  visible: boolean;
  workspaceId: string;
  initialRole?: WorkspaceRole;
  initialProjectId?: string;
  onClose: () => void;
}

/** The form's state lives outside the sheet, so closing it keeps the typed addresses. */
export function InviteSheet({
  visible,
  workspaceId,
  initialRole = 'member',
  initialProjectId,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('members');
  const api = useApi();
  const showToast = useShowToast();
  const refreshMembers = useRefreshMembers();
  const { form, submitForm, isSubmitting, submitError } = useSubmittedForm(
    inviteFormSchema,
    {
      emails: '',
      role: initialRole,
      projectIds: initialProjectId ? [initialProjectId] : [],
    },
    async (request): Promise<void> => {
      const reply = await inviteMembers(api, workspaceId, request);
      await refreshMembers();
      onClose();
      form.reset();
      showToast({ message: describeOutcome(reply) });
    },
  );
  const [role, projectIds = []] = useWatch({
    control: form.control,
    name: ['role', 'projectIds'],
  });

  const selectProject = (projectId: string, isSelected: boolean): void => {
    const otherIds = projectIds.filter(id => id !== projectId);
    form.setValue(
      'projectIds',
      isSelected ? [...otherIds, projectId] : otherIds,
    );
  };

  return (
    <Sheet
      visible={visible}
      title={t('invite.title')}
      onClose={onClose}
      footer={
        <>
          <InlineError message={submitError} />
          <Button
            label={t('invite.submit')}
            busy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <View style={styles.form}>
        <FormField
          autoFocus
          multiline
          control={form.control}
          name="emails"
          label={t('invite.emails')}
          hint={t('invite.emailsHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <RolePicker
          value={role}
          onChange={value => form.setValue('role', value)}
        />
        {role !== 'admin' && (
          <ProjectSwitches
            privateOnly={role === 'member'}
            workspaceId={workspaceId}
            isSelected={projectId => projectIds.includes(projectId)}
            onChange={selectProject}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.sm },
});
