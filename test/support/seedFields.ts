import type { Studio } from './studio';

/** One custom field of each type, in this order. */
export async function seedFields({ admin, workspace }: Studio) {
  const createField = (name: string, type: string, options?: string[]) =>
    admin.post('/fields', { workspaceId: workspace.id, name, type, options });
  return {
    scene: await createField('Scene', 'number'),
    assignee: await createField('Assignee', 'user'),
    due: await createField('Due', 'date'),
    camera: await createField('Camera', 'select', ['A cam', 'B cam', 'Drone']),
    notes: await createField('Notes', 'text'),
  };
}
