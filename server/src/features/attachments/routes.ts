import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { getAttachmentPreviewKey } from '../../../../domain/mediaUrl';
import {
  attachmentPreviewSchema,
  uploadedAttachmentSchema,
} from '../../../../domain/schemas/comments';
import { idSchema } from '../../../../domain/schemas/common';
import { downloadLinkSchema } from '../../../../domain/schemas/downloads';
import {
  BINARY_BODY,
  createRouter,
  describeReply,
} from '../../platform/http/router';
import { OBJECT_REPLIES } from '../../platform/storage/sendObject';
import { NO_TOKEN, USERS_AND_VISITORS } from '../access/routeRules';
import { sendSignedMedia } from '../media/sendSignedMedia';
import {
  createAttachmentLink,
  getAttachmentPreview,
  resolvePreviewFile,
  sendAttachment,
} from './links';
import { receiveAttachment } from './receiveAttachment';

const keyParamsSchema = z.object({ key: idSchema });

export const attachmentRoutes = createRouter();

attachmentRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'put',
    path: '/assets/{id}/attachments/{key}',
    summary: 'Upload a file of up to 25 MB for a comment, under a new UUID',
    request: {
      params: z.object({ id: idSchema, key: idSchema }),
      query: z.object({
        versionId: idSchema
          .optional()
          .describe(
            "The comment's version, in case it has moved to another asset",
          ),
      }),
      body: BINARY_BODY,
    },
    responses: describeReply(uploadedAttachmentSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id: assetId, key } = context.req.valid('param');
    const uploaded = await receiveAttachment(
      services,
      viewer,
      { assetId, key, ...context.req.valid('query') },
      context.env.incoming,
    );
    return context.json(uploaded, 200);
  },
);

attachmentRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'post',
    path: '/attachments/{key}/download-link',
    summary: 'Create a link to an attachment, valid for 6 hours',
    request: { params: keyParamsSchema },
    responses: describeReply(downloadLinkSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { key } = context.req.valid('param');
    return context.json(await createAttachmentLink(services, viewer, key), 200);
  },
);

attachmentRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'get',
    path: '/attachments/{key}/preview',
    summary: "Get links to an image attachment's previews",
    request: { params: keyParamsSchema },
    responses: describeReply(attachmentPreviewSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { key } = context.req.valid('param');
    return context.json(await getAttachmentPreview(services, viewer, key), 200);
  },
);

attachmentRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/attachment-files/{token}',
    summary: 'Download an attachment',
    request: { params: z.object({ token: z.string() }) },
    responses: OBJECT_REPLIES,
  }),
  context => sendAttachment(context, context.req.valid('param').token),
);

attachmentRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/media/{token}/attachments/{key}/{size}',
    summary: "Read an image attachment's preview",
    request: {
      params: keyParamsSchema.extend({
        token: z.string(),
        size: z.enum(['thumbnail', 'screen']),
      }),
    },
    responses: OBJECT_REPLIES,
  }),
  context => {
    const { token, key, size } = context.req.valid('param');
    return sendSignedMedia(context, {
      token,
      mediaKey: getAttachmentPreviewKey(key, size),
      findFile: (viewer, request) =>
        resolvePreviewFile(request, viewer, key, size),
    });
  },
);
