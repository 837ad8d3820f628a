import { uniq } from 'es-toolkit';
import type { ApprovalRequest } from '../../../../domain/schemas/approvals';
import { HttpError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { UserViewer } from '../access/viewer';
import type { ActivityOf } from '../activity/events';
import { recordActivity } from '../activity/recordActivity';
import {
  getStoredRequest,
  type StoredRequest,
} from '../decisions/storedRequests';
import { writeProjectAs, type AuthorizedWrite } from '../writing/writeProject';
import { getTrackedRequest, type TrackedRequest } from './pendingAnswers';
import { readRequest, requireTeamAccess } from './records';

/** `applyChange` resolves to the id of the request to return. */
export async function writeRequests(
  services: Services,
  viewer: UserViewer,
  projectId: string,
  applyChange: (write: AuthorizedWrite) => Promise<string>,
): Promise<ApprovalRequest> {
  await requireTeamAccess(services.db, viewer, projectId);
  const requestId = await writeProjectAs(
    services,
    viewer,
    { projectId, permission: 'editFields', event: 'field.updated' },
    applyChange,
  );
  return readRequest(services, viewer, requestId);
}

/** Hands `applyChange` the request as it is under the project's lock. */
export async function writeRequest(
  services: Services,
  viewer: UserViewer,
  requestId: string,
  applyChange: (
    write: AuthorizedWrite,
    request: TrackedRequest,
  ) => Promise<string>,
): Promise<ApprovalRequest> {
  const { projectId } = await getStoredRequest(services.db, requestId);
  return writeRequests(services, viewer, projectId, async write =>
    applyChange(write, await getTrackedRequest(write.tx, requestId, write.now)),
  );
}

export function assertActiveRequest(request: StoredRequest): void {
  if (request.cancelledAt) {
    throw new HttpError(
      409,
      'request_cancelled',
      'This request was cancelled.',
    );
  }
  if (request.nextRequestId) {
    throw new HttpError(
      409,
      'request_superseded',
      'These people have since been asked about a newer version.',
    );
  }
}

export function listVersionIds({ versions }: StoredRequest): string[] {
  return versions.map(({ versionId }) => versionId);
}

export function recordRequestChange(
  write: AuthorizedWrite,
  { id, versions }: StoredRequest,
  change: ActivityOf<'approval_request'>['change'],
): Promise<void> {
  return recordActivity(write, write.access.viewer, {
    type: 'approval_request',
    requestId: id,
    assetIds: uniq(versions.map(({ assetId }) => assetId)),
    change,
  });
}
