import { difference, mapValues } from 'es-toolkit';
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

/** Status describes the newest version, so an edit of an older one leaves it unchanged. */
export function restrictPatchToVersion(
  patch: FieldPatch,
  isNewestVersion: boolean,
): FieldPatch {
  return isNewestVersion ? patch : { ...patch, status: undefined };
}

/** The patch that returns `target` to its present values after `patch`. */
export function invertFieldPatch(
  target: AssetFields,
  patch: FieldPatch,
): FieldPatch {
  const tags = applyTagChanges(target.tags, patch);
  return {
    status: patch.status && target.status,
    rating: patch.rating === undefined ? undefined : target.rating,
    addTags: patch.removeTags && difference(target.tags, tags),
    removeTags: patch.addTags && difference(tags, target.tags),
    custom:
      patch.custom &&
      mapValues(
        patch.custom,
        (_value, fieldId) => target.custom[fieldId] ?? null,
      ),
  };
}

/** The parts of `patch` whose key in `FieldTimes` passes `isKept`. */
export function filterFieldPatch(
  { status, rating, addTags, removeTags, custom = {} }: FieldPatch,
  isKept: (fieldKey: string) => boolean,
): FieldPatch {
  const isTagKept = (tag: string): boolean => isKept(`tag:${toNameKey(tag)}`);
  return {
    status: status !== undefined && isKept('status') ? status : undefined,
    rating: rating !== undefined && isKept('rating') ? rating : undefined,
    addTags: addTags?.filter(isTagKept),
    removeTags: removeTags?.filter(isTagKept),
    custom: Object.fromEntries(
      Object.entries(custom).filter(([fieldId]) => isKept(fieldId)),
    ),
  };
}

/**
 * Last write wins: drops the parts of `patch` whose field was written after `editTimeMs`.
 * `replacedTimes` holds the previous time of each remaining field, or 0.
 */
export function resolveFieldConflicts(
  patch: FieldPatch,
  editTimeMs: number,
  fieldTimes: FieldTimes,
): { patch: FieldPatch; replacedTimes: FieldTimes } {
  const replacedTimes: FieldTimes = {};
  const claimField = (fieldKey: string): boolean => {
    const previousTimeMs = fieldTimes[fieldKey] ?? 0;
    const isLatest = editTimeMs >= previousTimeMs;
    if (isLatest) {
      replacedTimes[fieldKey] = previousTimeMs;
    }
    return isLatest;
  };
  return { patch: filterFieldPatch(patch, claimField), replacedTimes };
}
