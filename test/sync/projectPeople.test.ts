import { expect, test } from 'vitest';
import { selectProjectPeople } from '../../src/sync/selectors';

const PEOPLE = [
  { id: 'admin', role: 'admin', projectIds: [] },
  { id: 'chosen member', role: 'member', projectIds: ['project'] },
  { id: 'other member', role: 'member', projectIds: [] },
  { id: 'chosen reviewer', role: 'reviewer', projectIds: ['project'] },
  { id: 'other reviewer', role: 'reviewer', projectIds: [] },
];

test.each([
  [
    'an open',
    false,
    ['admin', 'chosen member', 'other member', 'chosen reviewer'],
  ],
  ['a private', true, ['admin', 'chosen member', 'chosen reviewer']],
])(
  'mentions and pickers offer those who see %s project',
  (_, isPrivate, expectedIds) => {
    const workspaceId = 'workspace';
    const overview = {
      projects: [{ id: 'project', workspaceId, isPrivate }],
      people: PEOPLE.map(person => ({ ...person, workspaceId })),
    };
    expect(
      selectProjectPeople({ overview }, 'project').map(({ id }) => id),
    ).toEqual(expectedIds);
  },
);
