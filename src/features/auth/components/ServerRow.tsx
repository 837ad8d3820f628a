import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/Button';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import { checkServer } from '../api/authApi';
import { formatServerName, serverUrlSchema } from '../serverUrl';

interface Props {
  /** Empty when the build names no server and none is chosen yet. */
  serverUrl: string;
  onChange: (serverUrl: string) => void;
}

export function ServerRow({ serverUrl, onChange }: Props): ReactNode {
  const { t } = useTranslation('auth');
  const [isEditing, setIsEditing] = useState(false);
  const name = formatServerName(serverUrl);
  return (
    <>
      <Button
        variant={serverUrl ? 'quiet' : 'filled'}
        compact={Boolean(serverUrl)}
        icon="dns-outline"
        label={serverUrl ? t('server.row', { name }) : t('server.notSet')}
        onPress={() => setIsEditing(true)}
      />
      <PromptSheet
        visible={isEditing}
        title={t('server.label')}
        label={t('server.address')}
        submitLabel={t('server.connect')}
        initialText={name}
        schema={serverUrlSchema}
        inputProps={{
          inputMode: 'url',
          autoCapitalize: 'none',
          autoCorrect: false,
          placeholder: t('server.placeholder'),
          hint: t('server.hint'),
        }}
        onSubmit={async url => {
          await checkServer(url);
          onChange(url);
        }}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
