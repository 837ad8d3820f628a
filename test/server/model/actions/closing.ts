import { expect } from 'vitest';
import { deleteProject } from '../../../support/projectSteps';
import type { Person } from '../model';
import type { Action, World } from '../world';

// Each action reopens the project, so the checks then show that nothing was lost.

async function expectRefused({ actors, projectPath }: World, people: Person[]) {
  for (const person of people) {
    const { status } = await actors
      .get(person)
      .send('GET', `${projectPath}/changes`);
    expect(status, person.name).toBe(person.share ? 401 : 404);
  }
}

const deleteAndRestoreProject: Action = {
  getWeight: () => 2,
  async run(world) {
    const { model, studio, actors, projectPath } = world;
    await deleteProject(studio);
    await expectRefused(world, model.people);
    for (const person of model.people.filter(({ share }) => !share)) {
      const { items } = await actors.get(person).get('/notifications');
      const { forYou, forOthers, signedOff } = await actors
        .get(person)
        .get('/waiting-approvals');
      expect(
        [...items, ...forYou, ...forOthers, ...signedOff],
        person.name,
      ).toEqual([]);
    }
    await studio.admin.post(`${projectPath}/restore`, { restoreShares: true });
    model.loggedActions.push('project_deleted', 'project_restored');
    return 'The project is deleted, and restored with its links';
  },
};

const archiveAndReopenLinks: Action = {
  getWeight: ({ isArchived }) => (isArchived ? 0 : 1),
  async run(world) {
    const { model, studio, projectPath } = world;
    await studio.admin.patch(projectPath, { archived: true });
    await expectRefused(
      world,
      model.people.filter(({ share }) => share),
    );
    await studio.admin.patch(projectPath, {
      archived: false,
      restoreShares: true,
    });
    model.loggedActions.push('archived', 'unarchived');
    return 'The project is archived, and restored with its links';
  },
};

export const actions = [deleteAndRestoreProject, archiveAndReopenLinks];
