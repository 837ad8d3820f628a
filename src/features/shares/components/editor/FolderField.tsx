import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Project } from '../../../../../domain/schemas/projects';
import { useDialog } from '../../../../shared/hooks/useDialog';
import { InlineError } from '../../../../shared/ui/InlineError';
import { Row } from '../../../../shared/ui/Row';
import { useFolders } from '../../../../sync/recordHooks';
import { FolderPicker } from '../../../folders/components/FolderPicker';
import { useFolderName } from '../../hooks/useFolderName';
import type { ShareFormControl } from '../../shareForm';

interface Props {
  project: Project;
  control: ShareFormControl;
  name: 'folderId' | 'uploadFolderId';
  label: string;
}

export function FolderField({
  project,
  control,
  name,
  label,
}: Props): ReactNode {
  const { t } = useTranslation('shares');
  const { field, fieldState } = useController({ control, name });
  const folder = useFolders(project.id).get(field.value ?? '');
  const folderName = useFolderName(project.id, field.value);
  const picker = useDialog(FolderPicker);
  const chooseFolder = async (): Promise<void> => {
    const chosenFolder = await picker.open({
      projectId: project.id,
      action: 'choose',
      items: [],
      initialFolderId: folder?.id ?? project.rootFolderId,
    });
    if (chosenFolder) {
      field.onChange(chosenFolder.id);
    }
  };
  return (
    <View style={fieldState.error && styles.invalid}>
      <Row
        chevron
        icon="folder-outline"
        label={label}
        value={folderName ?? t('folder.choose')}
        onPress={chooseFolder}
      />
      <InlineError message={fieldState.error?.message} />
      {picker.element}
    </View>
  );
}

const styles = StyleSheet.create({
  invalid: { paddingBottom: 12 },
});
