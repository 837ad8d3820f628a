import { HttpError } from '../../platform/http/errors';
import type { ApiKeyScope } from './apiKeyScope';

/** The first path segments that a key may use. A new resource is refused until it is listed. */
const ALLOWED_RESOURCES = [
  'annotations',
  'approval-requests',
  'assets',
  'attachments',
  'caption-tracks',
  'collections',
  'comments',
  'fields',
  'folders',
  'overview',
  'projects',
  'search',
  'shares',
  'uploads',
  'versions',
];

const ALLOWED_ROUTES = [
  'GET /me',
  'GET /workspaces',
  'GET /workspaces/:id/storage',
  'PUT /workspaces/:id/field-order',
];

/** People's access, the owner's preferences, deleting projects, and purging. */
const REFUSED_ROUTES = [
  'PUT /projects/:id/reviewers/:memberId',
  'DELETE /projects/:id/reviewers/:memberId',
  'PUT /projects/:id/mute',
  'DELETE /projects/:id',
  'POST /projects/:id/restore',
  'POST /projects/:id/purge',
  'POST /projects/:id/trash/purge',
];

/** They store nothing, and their links end with the key. */
const READING_POST_ROUTES = [
  'POST /assets/:id/download-link',
  'POST /attachments/:key/download-link',
];

export function createKeyRefusalError(): HttpError {
  return new HttpError(403, 'forbidden', "An API key doesn't allow this.");
}

/** Throws 403 unless `apiKey` may call the route. `path` is the route's pattern. */
export function assertRouteAllowsKey(
  apiKey: ApiKeyScope,
  method: string,
  path: string,
): void {
  const route = `${method} ${path}`;
  const [, resource = ''] = path.split('/');
  const isAllowed =
    ALLOWED_ROUTES.includes(route) ||
    (ALLOWED_RESOURCES.includes(resource) && !REFUSED_ROUTES.includes(route));
  if (!isAllowed) {
    throw createKeyRefusalError();
  }
  const isRead =
    ['GET', 'HEAD'].includes(method) || READING_POST_ROUTES.includes(route);
  if (apiKey.readOnly && !isRead) {
    throw new HttpError(403, 'forbidden', 'This API key is read-only.');
  }
}
