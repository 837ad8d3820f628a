import { isDecisionStatus } from './permissions';
import type { Asset, FieldPatch } from './schemas/assets';
import { toNameKey } from './text';

export type AssetFields = Pick<Asset, 'status' | 'rating' | 'tags' | 'custom'>;

/** Epoch milliseconds of the last write, by field key. Each tag counts as a field. */
export type FieldTimes = Record<string, number>;

function applyTagChanges(tags: string[], patch: FieldPatch): string[] {
  if (!patch.addTags && !patch.removeTags) {
    return tags;
  }
  const tagsByKey = new Map(tags.map(tag => [toNameKey(tag), tag]));
  for (const tag of patch.removeTags ?? []) {
    tagsByKey.delete(toNameKey(tag));
  }
  for (const tag of patch.addTags ?? []) {
    if (!tagsByKey.has(toNameKey(tag))) {
      tagsByKey.set(toNameKey(tag), tag);
    }
  }
  return [...tagsByKey.values()];
}

function applyCustomChanges(
  custom: Asset['custom'],
  patch: FieldPatch,
): Asset['custom'] {
  if (!patch.custom) {
    return custom;
  }
  const result = { ...custom };
  for (const [fieldId, value] of Object.entries(patch.custom)) {
    if (value === null || value === '') {
      delete result[fieldId];
    } else {
      result[fieldId] = value;
    }
  }
  return result;
}

export function applyFieldPatch<Target extends AssetFields>(
  target: Target,
  patch: FieldPatch,
): Target {
  return {
    ...target,
    status: patch.status ?? target.status,
    rating: patch.rating ?? target.rating,
    tags: applyTagChanges(target.tags, patch),
    custom: applyCustomChanges(target.custom, patch),
  };
}

/** A decision on an older version is recorded, and leaves the asset's Status unchanged. */
export function restrictPatchToVersion(
  patch: FieldPatch,
  isNewestVersion: boolean,
): FieldPatch {
  return isDecisionStatus(patch.status) && !isNewestVersion
    ? { ...patch, status: undefined }
    : patch;
}

/** Last write wins: drops the parts of `patch` whose field was written after `editTimeMs`. */
export function resolveFieldConflicts(
  patch: FieldPatch,
  editTimeMs: number,
  previousTimes: FieldTimes,
): { patch: FieldPatch; fieldTimes: FieldTimes } {
  const fieldTimes = { ...previousTimes };
  const claimField = (fieldKey: string): boolean => {
    const isLatest = editTimeMs >= (previousTimes[fieldKey] ?? -Infinity);
    if (isLatest) {
      fieldTimes[fieldKey] = editTimeMs;
    }
    return isLatest;
  };
  const claimTag = (tag: string): boolean =>
    claimField(`tag:${toNameKey(tag)}`);

  const { status, rating, addTags, removeTags, custom = {} } = patch;
  return {
    patch: {
      status: status !== undefined && claimField('status') ? status : undefined,
      rating: rating !== undefined && claimField('rating') ? rating : undefined,
      addTags: addTags?.filter(claimTag),
      removeTags: removeTags?.filter(claimTag),
      custom: Object.fromEntries(
        Object.entries(custom).filter(([fieldId]) => claimField(fieldId)),
      ),
    },
    fieldTimes,
  };
}
