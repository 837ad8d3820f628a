import { createRoute } from '@hono/zod-openapi';
import { emptySchema, idParamsSchema } from '../../../../domain/schemas/common';
import { sentFilesSchema } from '../../../../domain/schemas/receivedFiles';
import {
  chunkParamsSchema,
  completeUploadRequestSchema,
  createdUploadSchema,
  createUploadRequestSchema,
  findCopiesRequestSchema,
  possibleCopiesSchema,
  updateUploadRequestSchema,
  uploadOutcomeSchema,
  uploadProgressSchema,
} from '../../../../domain/schemas/uploads';
import {
  BINARY_BODY,
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import {
  USERS_AND_VISITORS,
  USERS_ONLY,
  VISITORS_ONLY,
} from '../access/routeRules';
import { completeUpload } from './completeUpload';
import { listPossibleCopies } from './possibleCopies';
import { receiveChunk } from './receiveChunk';
import {
  cancelUpload,
  createUpload,
  getUploadProgress,
  setUploadPaused,
} from './service';
import { listSentFiles } from './visitorUploads';

export const uploadRoutes = createRouter();

uploadRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'post',
    path: '/uploads',
    summary: 'Open an upload of a new asset or a new version',
    request: { body: describeBody(createUploadRequestSchema) },
    responses: describeReply(createdUploadSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const id = await createUpload(services, viewer, context.req.valid('json'));
    return context.json({ id }, 200);
  },
);

uploadRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'get',
    path: '/uploads/{id}',
    summary: 'List the chunks that the server holds',
    request: { params: idParamsSchema },
    responses: describeReply(uploadProgressSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getUploadProgress(services, viewer, id), 200);
  },
);

uploadRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'patch',
    path: '/uploads/{id}',
    summary: 'Pause or resume an upload, which keeps its chunks',
    request: {
      params: idParamsSchema,
      body: describeBody(updateUploadRequestSchema),
    },
    responses: describeReply(uploadProgressSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { paused } = context.req.valid('json');
    return context.json(
      await setUploadPaused(services, viewer, id, paused),
      200,
    );
  },
);

uploadRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'put',
    path: '/uploads/{id}/chunks/{n}',
    summary: 'Send chunk n, counted from 0: 8 MiB, or the rest of the file',
    request: {
      params: chunkParamsSchema,
      body: BINARY_BODY,
    },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id: uploadId, n: chunkIndex } = context.req.valid('param');
    await receiveChunk(
      services,
      viewer,
      { uploadId, chunkIndex },
      context.env.incoming,
    );
    return context.json({}, 200);
  },
);

uploadRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'post',
    path: '/uploads/{id}/complete',
    summary: 'Verify size and checksum, and create the asset',
    request: {
      params: idParamsSchema,
      body: describeBody(completeUploadRequestSchema),
    },
    responses: describeReply(uploadOutcomeSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { checksum } = context.req.valid('json');
    return context.json(
      await completeUpload(services, viewer, id, checksum),
      200,
    );
  },
);

uploadRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'delete',
    path: '/uploads/{id}',
    summary: 'Cancel an unfinished upload and delete its chunks',
    request: { params: idParamsSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await cancelUpload(services, viewer, context.req.valid('param').id);
    return context.json({}, 200);
  },
);

uploadRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/uploads/possible-copies',
    summary: "List the checksums of a folder's files that have a name and size",
    request: { body: describeBody(findCopiesRequestSchema) },
    responses: describeReply(possibleCopiesSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const request = context.req.valid('json');
    const items = await listPossibleCopies(services, viewer, request);
    return context.json({ items }, 200);
  },
);

uploadRoutes.openapi(
  createRoute({
    ...VISITORS_ONLY,
    method: 'get',
    path: '/visit/files',
    summary: 'List the files that the visitor has sent, and the room left',
    responses: describeReply(sentFilesSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    return context.json(await listSentFiles(services, viewer), 200);
  },
);
