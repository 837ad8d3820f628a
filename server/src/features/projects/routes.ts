import { createRoute } from '@hono/zod-openapi';
import {
  createListSchema,
  idParamsSchema,
} from '../../../../domain/schemas/common';
import {
  createProjectRequestSchema,
  projectSchema,
  updateProjectRequestSchema,
} from '../../../../domain/schemas/projects';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import {
  createProject,
  getProject,
  listProjects,
  updateProject,
} from './service';

export const projectRoutes = createRouter();

projectRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/projects',
    summary: "List the user's projects",
    responses: describeReply(createListSchema(projectSchema)),
  }),
  async context => {
    const { services, viewer } = context.var;
    return context.json({ items: await listProjects(services, viewer) }, 200);
  },
);

projectRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects',
    summary: 'Create a project',
    request: { body: describeBody(createProjectRequestSchema) },
    responses: describeReply(projectSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const request = context.req.valid('json');
    return context.json(await createProject(services, viewer, request), 200);
  },
);

projectRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/projects/{id}',
    summary: 'Read a project',
    request: { params: idParamsSchema },
    responses: describeReply(projectSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getProject(services, viewer, id), 200);
  },
);

projectRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'patch',
    path: '/projects/{id}',
    summary: 'Rename, archive or restore a project, or change its switches',
    request: {
      params: idParamsSchema,
      body: describeBody(updateProjectRequestSchema),
    },
    responses: describeReply(projectSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(
      await updateProject(services, viewer, id, request),
      200,
    );
  },
);
