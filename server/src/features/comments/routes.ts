import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { annotationSchema } from '../../../../domain/schemas/annotations';
import {
  commentSchema,
  createCommentRequestSchema,
  shareAudienceSchema,
  updateCommentRequestSchema,
} from '../../../../domain/schemas/comments';
import {
  createListSchema,
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../../../../domain/schemas/common';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_AND_VISITORS, USERS_ONLY } from '../access/routeRules';
import { listShareAudiences } from './audiences';
import { createComment } from './createComment';
import { deleteComment } from './deleteComment';
import { getAnnotation, listComments } from './readComments';
import { updateComment } from './updateComment';

export const commentRoutes = createRouter();

commentRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'get',
    path: '/assets/{id}/comments',
    summary: "Read a page of an asset's comments, oldest first",
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeReply(createPageSchema(commentSchema)),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { cursor } = context.req.valid('query');
    return context.json(await listComments(services, viewer, id, cursor), 200);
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

commentRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'patch',
    path: '/comments/{id}',
    summary:
      "Edit a comment's text, react to it, or resolve or reopen its thread",
    request: {
      params: idParamsSchema,
      body: describeBody(updateCommentRequestSchema),
    },
    responses: describeReply(commentSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(
      await updateComment(services, viewer, id, request),
      200,
    );
  },
);

commentRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'delete',
    path: '/comments/{id}',
    summary: 'Delete a comment, keeping the replies to it',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await deleteComment(services, viewer, context.req.valid('param').id);
    return context.json({}, 200);
  },
);

commentRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'get',
    path: '/annotations/{key}',
    summary: "Read the drawing that a comment's annotationKey names",
    request: { params: z.object({ key: idSchema }) },
    responses: describeReply(annotationSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { key } = context.req.valid('param');
    return context.json(await getAnnotation(services, viewer, key), 200);
  },
);

commentRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/assets/{id}/share-audiences',
    summary: 'List the shares of an asset, as audiences for comments',
    request: { params: idParamsSchema },
    responses: describeReply(createListSchema(shareAudienceSchema)),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(
      { items: await listShareAudiences(services, viewer, id) },
      200,
    );
  },
);
