import { StyleSheet } from 'react-native';
import { launchApp, relaunchApp } from '../../entry/support/launchApp';
import { MemoryRealm } from '../../entry/support/MemoryRealm';
import {
  getLabel,
  isHidden,
  listNativeViews,
} from '../../entry/support/nativeViews';
import { setOnline } from './networkSteps';
import { server } from './remoteServer';
import {
  expectEventually,
  expectFieldValue,
  expectNoText,
  expectText,
  fillField,
  press,
} from './screenSteps';
import { studio } from './setUpFlows';

const toLink = (path: string) => `circletake:/${path}`;

/** Installs the app, and opens `path`, signed in as `user` if given. */
export function openApp(user, path = '/app', size = undefined) {
  return launchApp({
    account: user && { ...user.session, serverUrl: user.serverUrl },
    link: toLink(path),
    size,
  });
}

export function restartApp(path: string) {
  relaunchApp(toLink(path));
}

/** A killed process runs no cleanup, so whatever the app stores while it unmounts is lost. */
export function killAndRestartApp(path: string) {
  MemoryRealm.storedRecords = new Map(MemoryRealm.storedRecords);
  restartApp(path);
}

/** Opens the studio's project, and waits until all its records have arrived. */
export async function openBrowser({
  user = studio.admin,
  project = studio.project,
  folderId = project.rootFolderId,
  size = undefined,
} = {}) {
  await openApp(user, `/app/projects/${project.id}?folderId=${folderId}`, size);
  await expectText(/^View$/m);
  await expectNoText(/^Loading$/m);
}

export function getPlayerPath({ projectId, id }) {
  return `/app/projects/${projectId}/assets/${id}`;
}

export async function openPlayer(user, asset, size = undefined) {
  await openApp(user, getPlayerPath(asset), size);
  await expectText(/^Approve/m);
}

export function getSharePath({ token }) {
  return `/s/${token}?server=${encodeURIComponent(studio.admin.serverUrl)}`;
}

export function openShare(share, user = null) {
  return openApp(user, getSharePath(share));
}

export async function goOffline() {
  setOnline(false);
  await expectText("You're offline.");
}

/** The names on the rendered tiles, in reading order. Recycling scrambles the order of the list's cells. */
function listTileNames() {
  const getTop = cell => StyleSheet.flatten(cell.props.style).top;
  return listNativeViews(isHidden)
    .filter(({ props }) => props.index !== undefined && props.style)
    .sort((first, second) => getTop(first) - getTop(second))
    .flatMap(cell => listNativeViews(isHidden, cell))
    .filter(({ props }) => props.testID?.endsWith('-tile'))
    .map(tile => getLabel(tile.children[0]));
}

export function expectTiles(names: string[]) {
  return expectEventually(listTileNames, names);
}

export function selectTiles(...names: string[]) {
  return press('More', 'Select', ...names);
}

export async function sendComment(text: string) {
  await fillField('Comment', text);
  await press('Send');
  await expectFieldValue('Comment', '');
}

export function readAsset(assetId: string) {
  return studio.admin.get(`/assets/${assetId}`);
}

/** Seeds `Take 1` to `Take COUNT`, and returns their ids. */
export async function seedTakes(count: number, folderId?: string) {
  return server.seedFolder(studio, await server.buildTakes(count), folderId);
}

export async function seedClip() {
  return server.seedProcessedAsset(
    studio,
    await server.createClip({ seconds: 4 }),
  );
}

export async function signIn({ email }, password?: string) {
  await fillField('Email', email);
  await fillField('Password', password ?? (await server.getTestPassword()));
  await press('Sign in');
}
