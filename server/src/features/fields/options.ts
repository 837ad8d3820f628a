import { randomUUID } from 'node:crypto';
import { uniqBy } from 'es-toolkit';
import {
  optionListSchema,
  type UpdateFieldRequest,
} from '../../../../domain/schemas/fields';
import {
  createInvalidInputError,
  createValidationError,
} from '../../platform/http/errors';
import type { FieldDefinitionRow } from './tables';

type Options = FieldDefinitionRow['options'];

/** `currentOptions` is null for a field that is not a select field. Throws 400 for an invalid result. */
export function applyOptionChanges(
  currentOptions: Options,
  { options = [], removedOptionIds = [], keepOrder }: UpdateFieldRequest,
): Options {
  if (!currentOptions) {
    if (options.length > 0 || removedOptionIds.length > 0) {
      throw createInvalidInputError('Only a select field has options.');
    }
    return null;
  }
  const namedIds = [...options.map(({ id }) => id), ...removedOptionIds];
  const unlistedOptions = currentOptions.filter(
    ({ id }) => !namedIds.includes(id),
  );
  const listedOptions = options.flatMap(({ id, label }) => {
    const current =
      currentOptions.find(option => option.id === id) ??
      // A retry lists an option as new that its first attempt has added.
      unlistedOptions.find(option => option.label === label);
    if (current) {
      return { id: current.id, label: label ?? current.label };
    }
    // An id that is not current gets a new one, since its old values are being cleared.
    return label === undefined ? [] : { id: randomUUID(), label };
  });
  const renamedOptions = currentOptions.map(
    current => listedOptions.find(({ id }) => id === current.id) ?? current,
  );
  const orderedOptions = keepOrder
    ? [...renamedOptions, ...listedOptions]
    : [...listedOptions, ...renamedOptions];
  const result = uniqBy(orderedOptions, option => option.id).filter(
    option => !removedOptionIds.includes(option.id),
  );
  const { error } = optionListSchema.safeParse(
    result.map(option => option.label),
  );
  if (error) {
    throw createValidationError(error);
  }
  return result;
}
