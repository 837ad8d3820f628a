import { addDays, formatISO } from 'date-fns';
import type { FieldPatch } from '../../domain/schemas/assets';
import type { FieldDefinition, FieldType } from '../../domain/schemas/fields';
import { SHOT_TYPES, type DemoFields } from './catalogue';
import type { Team } from './createTeam';

export type BuildFieldPatch = (fields: DemoFields) => FieldPatch;

/** Creates one custom field of each type. Returns the function that maps catalogue values to them. */
export async function createFields({
  workspaceId,
  users,
}: Team): Promise<BuildFieldPatch> {
  const createField = (
    name: string,
    type: FieldType,
    options?: readonly string[],
  ): Promise<FieldDefinition> =>
    users.admin.actor.post('/fields', { workspaceId, name, type, options });

  const sceneField = await createField('Scene', 'number');
  const shotTypeField = await createField('Shot type', 'select', SHOT_TYPES);
  const dueField = await createField('Due', 'date');
  const ownerField = await createField('Owner', 'user');
  const locationField = await createField('Location', 'text');

  return ({ shotType, dueInDays, owner, ...fields }) => ({
    status: fields.status,
    rating: fields.rating,
    addTags: fields.tags,
    custom: {
      [sceneField.id]: fields.scene ?? null,
      [locationField.id]: fields.location ?? null,
      [ownerField.id]: owner ? users[owner].id : null,
      [shotTypeField.id]: shotType
        ? (shotTypeField.optionIds?.[SHOT_TYPES.indexOf(shotType)] ?? null)
        : null,
      [dueField.id]: dueInDays
        ? formatISO(addDays(new Date(), dueInDays), { representation: 'date' })
        : null,
    },
  });
}
