import { getButton, getHeading } from '../e2e/support/browserSteps';
import { expect, test } from '../e2e/support/fixtures';
import {
  addMember,
  createUser,
  updateProjectRow,
  type Studio,
} from '../support/studio';
import { setStatus } from '../support/teamSteps';
import { captureLoadStates, OVERVIEW_URL } from './support/captureLoadStates';
import { captureScreen, captureSheet } from './support/captureScreen';
import { uploadStill } from './support/uploadStill';

const PROJECT_NAMES = [
  'Spring lookbook',
  'Night titles',
  'Desert run, international cut-downs and social versions',
  'Lakeside launch',
];

async function seedProjects({ admin, workspace }: Studio) {
  for (const [seed, name] of PROJECT_NAMES.entries()) {
    const project = await admin.post('/projects', {
      workspaceId: workspace.id,
      name,
    });
    const asset = await uploadStill(
      admin,
      project.rootFolderId,
      seed + 1,
      'Cover.jpg',
    );
    await setStatus(admin, asset.id, seed % 2 ? 'needs_review' : 'none');
  }
}

test('projects and settings', async ({ studio, openApp }) => {
  await seedProjects(studio);
  const page = await openApp(studio.admin);
  await expect(getButton(page, /^Lakeside launch/)).toBeVisible();
  await captureScreen(page, 'projects');
  await captureSheet(page, 'New project', 'projects-new');
  await page.getByRole('tab', { name: 'Archived' }).tap();
  await captureScreen(page, 'projects-archived-empty');
  await page.goto(`/app/projects/${studio.project.id}/settings`);
  await expect(page.getByRole('switch', { name: /^Alex Lund/ })).toBeVisible();
  await captureScreen(page, 'project-settings');
  await captureSheet(page, /^Name/, 'project-settings-rename');
  await captureSheet(page, 'Archive project', 'project-settings-archive');
  await studio.admin.patch(`/projects/${studio.project.id}`, {
    archived: true,
  });
  await expect(getButton(page, 'Restore project')).toBeVisible();
  await captureScreen(page, 'project-settings-archived');
});

test('workspace sheets', async ({ studio, openApp }) => {
  const page = await openApp(studio.admin);
  await captureSheet(page, /^Workspace:/, 'workspace-menu');
  for (const [name, buttonName] of Object.entries({
    new: 'New workspace',
    rename: 'Rename workspace',
    leave: 'Leave workspace',
  })) {
    await getButton(page, /^Workspace:/).tap();
    await captureSheet(page, buttonName, `workspace-${name}`);
  }

  await getButton(page, /^Workspace:/).tap();
  await getButton(page, 'Leave workspace').tap();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await getButton(page, 'Leave workspace').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'workspace-leave-error');
});

test('no projects to show', async ({ server, studio, openApp }) => {
  const user = await createUser(server);
  const page = await openApp(user);
  await expect(getHeading(page, 'Nothing shared with you')).toBeVisible();
  await captureScreen(page, 'shares-received-only');
  await page.getByRole('tab', { name: 'Projects' }).tap();
  await expect(getHeading(page, 'Create a workspace')).toBeVisible();
  await captureScreen(page, 'projects-no-workspace');

  const { id: workspaceId } = await user.post('/workspaces', {
    name: 'Harbour Post',
  });
  const memberPage = await openApp(
    await addMember(server, { workspaceId }, 'member'),
  );
  await expect(getHeading(memberPage, 'No projects yet')).toBeVisible();
  await captureScreen(memberPage, 'projects-waiting');

  await updateProjectRow(studio, { archived: true });
  const adminPage = await openApp(studio.admin);
  await expect(getHeading(adminPage, 'No active projects')).toBeVisible();
  await captureScreen(adminPage, 'projects-active-empty');
  await adminPage.getByRole('tab', { name: 'Archived' }).tap();
  await captureScreen(adminPage, 'projects-archived');
});

test('loading and error states', async ({ studio, openApp }) => {
  const { admin, member, project } = studio;
  const settingsPath = `/app/projects/${project.id}/settings`;
  await captureLoadStates(openApp, admin, '/app', OVERVIEW_URL, 'projects');
  await captureLoadStates(
    openApp,
    admin,
    settingsPath,
    OVERVIEW_URL,
    'project-settings',
  );
  await captureLoadStates(
    openApp,
    admin,
    settingsPath,
    /\d\/workspaces/,
    'project-reviewers',
  );

  const page = await openApp(member, settingsPath);
  await expect(getHeading(page, /^Only admins/)).toBeVisible();
  await captureScreen(page, 'project-settings-admins-only');
});

test('a duplicate project name', async ({ studio, openApp }) => {
  const page = await openApp(studio.admin);
  await getButton(page, 'New project').tap();
  await page.getByLabel('Project name').fill(' alpine SPOT');
  await expect(page.getByRole('alert')).toHaveText(
    'Another project already has this name.',
  );
  await captureScreen(page, 'projects-duplicate-name');
});
