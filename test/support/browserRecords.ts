import type { Asset } from '../../domain/schemas/assets';
import type { FieldDefinition } from '../../domain/schemas/fields';
import { EMPTY_PREVIEWS } from '../../domain/schemas/media';

/** The part of an asset that the Browser reads. */
export function buildAsset(name: string, values: Partial<Asset> = {}) {
  return {
    ...EMPTY_PREVIEWS,
    id: name,
    name,
    kind: 'video',
    status: 'none',
    verdict: 'waiting',
    olderVersions: [],
    rating: 0,
    tags: [],
    custom: {},
    durationMs: null,
    renditions: [],
    progress: null,
    previewError: null,
    uploaderId: null,
    ...values,
  } as Asset;
}

/** A custom field with the id `field`. A select field has the options Wide (`w`) and Close (`c`). */
export function buildField(type: FieldDefinition['type']): FieldDefinition {
  return {
    id: 'field',
    workspaceId: 'workspace',
    name: 'Shot',
    type,
    options: type === 'select' ? ['Wide', 'Close'] : null,
    optionIds: type === 'select' ? ['w', 'c'] : null,
    order: 0,
  };
}

export function listNames(items: { name: string }[]) {
  return items.map(item => item.name);
}
