import { createRoute } from '@hono/zod-openapi';
import {
  commentSchema,
  createCommentRequestSchema,
} from '../../../../domain/schemas/comments';
import {
  createListSchema,
  idParamsSchema,
} from '../../../../domain/schemas/common';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_AND_VISITORS } from '../access/routeRules';
import { createComment, listComments } from './service';

export const commentRoutes = createRouter();

commentRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'get',
    path: '/assets/{id}/comments',
    summary: "List an asset's comments",
    request: { params: idParamsSchema },
    responses: describeReply(createListSchema(commentSchema)),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(
      { items: await listComments(services, viewer, id) },
      200,
    );
  },
);

commentRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'post',
    path: '/assets/{id}/comments',
    summary: 'Post a comment',
    request: {
      params: idParamsSchema,
      body: describeBody(createCommentRequestSchema),
    },
    responses: describeReply(commentSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(
      await createComment(services, viewer, id, request),
      200,
    );
  },
);
