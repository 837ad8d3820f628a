import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { displayNameSchema } from '../../../../domain/schemas/account';
import type { Visit } from '../../../../domain/schemas/visits';
import { Button } from '../../../shared/ui/Button';
import { PromptForm } from '../../../shared/ui/PromptSheet';
import { useProject } from '../../../sync/overviewHooks';
import { useProjectLoad } from '../../../sync/recordHooks';
import { useEmailProof } from '../hooks/useEmailProof';
import { useShareRefresh } from '../hooks/useShareRefresh';
import { useLink } from '../linkContext';
import { NoticePage } from './NoticePage';

function NamePage({
  visit: { page, author },
  onUseEmail,
}: {
  visit: Visit;
  onUseEmail: () => void;
}): ReactNode {
  const { t } = useTranslation('shareViewer');
  const { session } = useLink();
  const project = useProject(page.projectId);
  const submission = useMutation({
    mutationFn: async (text: string) =>
      session.setGuestName(displayNameSchema.parse(text)),
  });
  // The gallery's records load while the guest types.
  useProjectLoad(page.projectId);
  useShareRefresh();
  return (
    <NoticePage
      title={t('name.title')}
      message={t('watermark.gate', {
        studioName: page.studioName,
        title: page.title,
      })}
    >
      <PromptForm
        label={t('name.label')}
        submitLabel={t('name.submit')}
        initialText={author.authorName ?? ''}
        inputProps={{ autoComplete: 'name', autoCapitalize: 'words' }}
        submission={submission}
      />
      {!project?.archived && (
        <Button
          variant="plain"
          label={t('watermark.useEmail')}
          onPress={onUseEmail}
        />
      )}
    </NoticePage>
  );
}

/** A watermarked share asks a guest who they are before it shows any picture. */
export function WatermarkGate({
  visit,
  children,
}: {
  visit: Visit;
  children: ReactNode;
}): ReactNode {
  const { proveEmail, sheets } = useEmailProof();
  return (
    <>
      {visit.watermark?.identity === null ? (
        <NamePage visit={visit} onUseEmail={proveEmail} />
      ) : (
        children
      )}
      {sheets}
    </>
  );
}
