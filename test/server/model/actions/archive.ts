import type { Action } from '../world';

const toggleArchive: Action = {
  getWeight: ({ isArchived }) => (isArchived ? 15 : 1),
  async run({ model, studio, projectPath }) {
    model.isArchived = !model.isArchived;
    await studio.admin.patch(projectPath, {
      archived: model.isArchived,
      revokeShares: false,
    });
    model.loggedActions.push(model.isArchived ? 'archived' : 'unarchived');
    return `The project is ${model.isArchived ? 'archived' : 'restored'}`;
  },
};

export const actions = [toggleArchive];
