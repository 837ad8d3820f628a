import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../shared/ui/Icon';
import { useVersionSession, type VersionSheetName } from '../sessionContext';

interface VersionCommand {
  icon: IconName;
  label: string;
  onSelect: () => void;
}

/** The entries that versions and notes add to the Player's menu. */
export function useVersionCommands(): VersionCommand[] {
  const { t } = useTranslation('versions');
  const { asset, version, canUpload, isComparing, openSheet, startComparison } =
    useVersionSession();
  if (!asset || !version) {
    return [];
  }
  const otherVersion =
    version.versionId === asset.versionId ? asset.olderVersions[0] : asset;

  const defineSheetCommand = (
    sheet: VersionSheetName,
    icon: IconName,
  ): VersionCommand => ({
    icon,
    label: t(`commands.${sheet}`),
    onSelect: () => openSheet(sheet),
  });

  if (isComparing) {
    return [defineSheetCommand('list', 'layers-outline')];
  }
  return compact([
    defineSheetCommand('exportNotes', 'export-notes-outline'),
    otherVersion && defineSheetCommand('list', 'layers-outline'),
    otherVersion && {
      icon: 'compare' as const,
      label: t('commands.compare', { number: otherVersion.versionNumber }),
      onSelect: () => startComparison(otherVersion),
    },
    canUpload && defineSheetCommand('upload', 'upload'),
  ]);
}
