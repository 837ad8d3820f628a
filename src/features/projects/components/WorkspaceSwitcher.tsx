import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { projectNameSchema } from '../../../../domain/names';
import type { Workspace } from '../../../../domain/schemas/projects';
import type { Overview } from '../../../../domain/schemas/sync';
import { useApi } from '../../../shared/api/viewerContext';
import { useLiveShareQuestion } from '../../../shared/liveShares/useLiveShareQuestion';
import { WORKSPACE_PREFERENCE } from '../../../shared/preferences/preferences';
import { usePreference } from '../../../shared/preferences/preferenceStore';
import { MIN_TOUCH_SIZE } from '../../../shared/theme/metrics';
import { Avatar } from '../../../shared/ui/Avatar';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { Icon } from '../../../shared/ui/Icon';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { PromptSheet } from '../../../shared/ui/PromptSheet';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { useSync } from '../../../sync/syncContext';
import { leaveWorkspace, renameWorkspace } from '../api/projectsApi';
import { LogoSheet } from './LogoSheet';

interface Props {
  workspace: Workspace;
  overview: Overview;
  onCreateWorkspace: () => void;
}

/** The header's title: the current workspace, which opens the list of workspaces and its actions. */
export function WorkspaceSwitcher({
  workspace,
  overview,
  onCreateWorkspace,
}: Props): ReactNode {
  const { t } = useTranslation(['projects', 'members', 'common']);
  const navigation = useNavigation();
  const api = useApi();
  const sync = useSync();
  const [, selectWorkspace] = usePreference(WORKSPACE_PREFERENCE);
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'rename' | 'logo' | 'leave' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id: workspaceId, name } = workspace;
  const isAdmin = workspace.role === 'admin';
  const shareQuestion = useLiveShareQuestion(
    openSheet === 'leave' ? { workspaceId } : null,
  );

  return (
    <>
      <Touchable
        aria-label={t('workspace.switch', { name })}
        onPress={() => setOpenSheet('menu')}
        style={styles.button}
      >
        <Text size={15} weight="bold" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name="keyboard-arrow-down" size={18} />
      </Touchable>
      <MenuSheet
        visible={openSheet === 'menu'}
        title={t('workspace.menu')}
        onClose={closeSheet}
        items={[
          ...overview.workspaces.map(option => ({
            label: option.name,
            description: t(`members:roles.${option.role}`),
            leading: <Avatar name={option.name} size={22} />,
            selected: option.id === workspaceId,
            onSelect: () => selectWorkspace(option.id),
          })),
          overview.canCreateWorkspace && {
            label: t('workspace.create'),
            icon: 'add',
            color: 'tint',
            onSelect: onCreateWorkspace,
          },
          isAdmin && {
            label: t('workspace.members'),
            icon: 'group-outline',
            startsGroup: true,
            onSelect: () => navigation.navigate('Members', { workspaceId }),
          },
          isAdmin && {
            label: t('workspace.fields'),
            icon: 'tune',
            onSelect: () => navigation.navigate('Fields', { workspaceId }),
          },
          isAdmin && {
            label: t('storage.title'),
            description: t('storage.description'),
            icon: 'dns-outline',
            onSelect: () => navigation.navigate('Storage', { workspaceId }),
          },
          isAdmin && {
            label: t('logo.title'),
            icon: 'image-outline',
            onSelect: () => setOpenSheet('logo'),
          },
          isAdmin && {
            label: t('workspace.rename'),
            icon: 'edit-outline',
            onSelect: () => setOpenSheet('rename'),
          },
          {
            label: t('members:leave.action'),
            icon: 'logout',
            startsGroup: !isAdmin,
            color: 'rejected',
            onSelect: () => setOpenSheet('leave'),
          },
        ]}
      />
      <PromptSheet
        visible={openSheet === 'rename'}
        title={t('workspace.rename')}
        label={t('workspace.name')}
        submitLabel={t('common:save')}
        initialText={name}
        schema={projectNameSchema}
        onSubmit={async newName => {
          await renameWorkspace(api, workspaceId, newName);
          await sync.refreshOverview();
        }}
        onClose={closeSheet}
      />
      <LogoSheet
        visible={isAdmin && openSheet === 'logo'}
        workspace={workspace}
        onOpen={() => setOpenSheet('logo')}
        onClose={closeSheet}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'leave'}
        title={t('members:leave.title', { workspace: name })}
        message={t('members:leave.message')}
        confirmLabel={t('members:leave.action')}
        confirmDisabled={!shareQuestion.isAnswered}
        onConfirm={async () => {
          const { revokeShares } = shareQuestion;
          await leaveWorkspace(api, workspaceId, { revokeShares });
          // Not awaited: the sheet closes before its title could name the next workspace.
          sync.refreshOverview();
        }}
        onClose={closeSheet}
      >
        {shareQuestion.element}
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  name: { flexShrink: 1 },
});
