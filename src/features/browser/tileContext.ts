import type { SharedValue } from 'react-native-reanimated';
import type { ItemType } from '../../../domain/names';
import type { ProjectPermission } from '../../../domain/permissions';
import type { FieldDefinition } from '../../../domain/schemas/fields';
import type { Person } from '../../../domain/schemas/projects';
import { createRequiredContext } from '../../shared/createRequiredContext';
import type { TileMetrics } from './tileMetrics';
import type { ViewPrefs } from './viewPrefs';

/** What all tiles of a folder share. A change renders every tile, so it holds no asset data. */
export interface TileSettings {
  projectId: string;
  folderId: string;
  view: ViewPrefs;
  metrics: TileMetrics;
  /** The table's horizontal scroll offset. */
  scrollX: SharedValue<number>;
  fontScale: number;
  fields: FieldDefinition[];
  people: Person[];
  permissions: ProjectPermission[];
  /** The item types whose row menu has at least one command. */
  hasMenu: Record<ItemType, boolean>;
  onPressItem: (type: ItemType, id: string) => void;
}

export const [TileContext, useTileSettings] =
  createRequiredContext<TileSettings>('TileContext');
