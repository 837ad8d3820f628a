import { sumBy } from 'es-toolkit';
import {
  STORAGE_CATEGORIES,
  type CategoryBytes,
  type StorageCategory,
} from './schemas/storage';

export function buildCategoryBytes(
  getBytes: (category: StorageCategory) => number,
): CategoryBytes {
  return {
    originals: getBytes('originals'),
    oldVersions: getBytes('oldVersions'),
    previews: getBytes('previews'),
    trash: getBytes('trash'),
  };
}

export function sumCategoryBytes(bytes: CategoryBytes): number {
  return sumBy(STORAGE_CATEGORIES, category => bytes[category]);
}
