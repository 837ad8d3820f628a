import type { TFunction } from 'i18next';
import type { SharedValue } from 'react-native-reanimated';
import type { FolderPaths } from '../../../domain/folderPaths';
import type { ItemType } from '../../../domain/names';
import type { ProjectPermission } from '../../../domain/permissions';
import type { FieldDefinition } from '../../../domain/schemas/fields';
import type { Person } from '../../../domain/schemas/projects';
import { createRequiredContext } from '../../shared/createRequiredContext';
import type { TileLabels } from './tileLabels';
import type { TileMetrics } from './tileMetrics';
import type { ViewPrefs } from './viewPrefs';

/** What all tiles of a folder share. A change renders every tile, so it holds no asset data. */
export interface TileSettings {
  /** One for all tiles, since each `useTranslation` is costly to mount and to render. */
  t: TFunction<'browser'>;
  labels: TileLabels;
  projectId: string;
  folderPaths: FolderPaths;
  /** Each asset's tile names its folder. */
  showsPaths: boolean;
  /** Without the order, so that a new one renders only the tiles that get another asset. */
  view: Pick<ViewPrefs, 'visibleFields' | 'thumbScaling'>;
  metrics: TileMetrics;
  /** The table's horizontal scroll offset. */
  scrollX: SharedValue<number>;
  fontScale: number;
  /** The lines of a tile's fields when none is blank. Tiles reserve them all, so edits never resize them. */
  fieldLineCount: number;
  fields: FieldDefinition[];
  people: Person[];
  permissions: ProjectPermission[];
  onPressItem: (type: ItemType, id: string) => void;
}

export const [TileContext, useTileSettings] =
  createRequiredContext<TileSettings>('TileContext');
