import { range } from 'es-toolkit';
import { expect } from 'vitest';
import type { World } from '../world';

export async function check({ model, studio, projectPath }: World) {
  const pages = await Promise.all(
    ['deletion', 'access'].map(category =>
      studio.admin.get(`${projectPath}/activity?category=${category}`),
    ),
  );
  const actions = pages
    .flatMap(page => page.items)
    .sort((first, second) => first.id - second.id)
    .flatMap(({ action, subjectCount }) =>
      range(Math.max(1, subjectCount)).map(() => action),
    );
  expect(actions, 'the Activity page').toEqual(model.loggedActions);
}
