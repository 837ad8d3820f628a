import { fireEvent, screen } from '@testing-library/react-native';
import { renderBrowser } from './renderBrowser';

const TEAM_PERMISSIONS = ['view', 'upload'];
const FAILED = { previewError: 'This file is damaged.' };

async function openAssetMenu(permissions, values) {
  await renderBrowser(['Take 1'], {
    permissions,
    valuesByName: { 'Take 1': values },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Actions for Take 1' }));
  await screen.findByText('Export notes');
}

test.each([
  [null, 'Processing'],
  [0.42, 'Processing 42%'],
  [1, 'Processing 99%'],
])('a tile with progress %s reads %s', async (progress, expectedText) => {
  await renderBrowser(['Take 1'], {
    valuesByName: { 'Take 1': { processing: true, progress } },
  });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['the team, after a failure', true, TEAM_PERMISSIONS, FAILED],
  ['the team, with a working preview', false, TEAM_PERMISSIONS, {}],
  ['a reviewer', false, ['view'], FAILED],
])(
  'for %s, the menu has Rebuild preview: %s',
  async (_name, expected, permissions, values) => {
    await openAssetMenu(permissions, values);
    expect(screen.queryByText('Rebuild preview') !== null).toBe(expected);
  },
);
