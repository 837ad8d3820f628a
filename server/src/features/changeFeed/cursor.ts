import { hashToken } from '../../platform/signing';
import type { ProjectAccess } from '../access/projectAccess';

/** A keyset position in the order (revision, id). */
export interface ChangePosition {
  revision: number;
  id: string;
}

export interface Cursor {
  /** The device needs every tombstone after this revision. */
  baseRevision: number;
  baseNonce: string;
  /** Changes whenever the set of visible rows or columns does. */
  accessHash: string;
  /** The last row that the device has. */
  position: ChangePosition;
}

export const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
export const START_POSITION: ChangePosition = { revision: 0, id: MAX_UUID };

const UUID_PATTERN = '[\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12}';
const CURSOR_PATTERN = new RegExp(
  `^(\\d{1,15})_(${UUID_PATTERN})_(\\w+)_(\\d{1,15})_(${UUID_PATTERN})$`,
);

export function computeAccessHash({
  viewer,
  permissions,
}: ProjectAccess): string {
  const visibility = [
    permissions.includes('viewTeamThreads'),
    permissions.includes('downloadOriginal'),
    viewer.share !== null && [viewer.share.id, viewer.share.revision],
  ];
  return hashToken(JSON.stringify(visibility)).slice(0, 12);
}

/** Whether the device still lacks rows that existed when its load began. */
export function isFirstLoad({ baseRevision, position }: Cursor): boolean {
  return position.revision === baseRevision
    ? position.id !== MAX_UUID
    : position.revision < baseRevision;
}

export function encodeCursor(cursor: Cursor): string {
  const { baseRevision, baseNonce, accessHash, position } = cursor;
  return [
    baseRevision,
    baseNonce,
    accessHash,
    position.revision,
    position.id,
  ].join('_');
}

export function decodeCursor(text: string | undefined): Cursor | null {
  const [, baseRevision, baseNonce, accessHash, revision, id] =
    CURSOR_PATTERN.exec(text ?? '') ?? [];
  if (!baseNonce || !accessHash || !id) {
    return null;
  }
  return {
    baseRevision: Number(baseRevision),
    baseNonce,
    accessHash,
    position: { revision: Number(revision), id },
  };
}
