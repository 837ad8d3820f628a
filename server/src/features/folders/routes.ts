import { createRoute } from '@hono/zod-openapi';
import {
  createFolderRequestSchema,
  createFolderTreeRequestSchema,
  folderSchema,
  folderTreeSchema,
} from '../../../../domain/schemas/folders';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import { createFolder } from './createFolder';
import { createFolderTree } from './createFolderTree';

export const folderRoutes = createRouter();

folderRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/folders',
    summary: 'Create a folder',
    request: { body: describeBody(createFolderRequestSchema) },
    responses: describeReply(folderSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const request = context.req.valid('json');
    return context.json(await createFolder(services, viewer, request), 200);
  },
);

folderRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/folders/tree',
    summary: 'Create nested folders, merging into those that exist',
    request: { body: describeBody(createFolderTreeRequestSchema) },
    responses: describeReply(folderTreeSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const request = context.req.valid('json');
    const folderIds = await createFolderTree(services, viewer, request);
    return context.json({ folderIds }, 200);
  },
);
