import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { idParamsSchema } from '../../../../../domain/schemas/common';
import { generatedFileLinkSchema } from '../../../../../domain/schemas/downloads';
import { sendGeneratedFile } from '../../../platform/http/fileReplies';
import { createRouter, describeReply } from '../../../platform/http/router';
import { NO_TOKEN, USERS_ONLY } from '../../access/routeRules';
import { createRecordLink, exportRecord, getRecordByToken } from './service';

const PDF_REPLIES = { 200: { description: 'The record, as a PDF' } };

export const recordRoutes = createRouter();

recordRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/approval-requests/{id}/record',
    summary: "Export an approval request's sign-off record",
    request: { params: idParamsSchema },
    responses: PDF_REPLIES,
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return sendGeneratedFile(context, await exportRecord(services, viewer, id));
  },
);

recordRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/approval-requests/{id}/record-link',
    summary: 'Create a link to the sign-off record, valid for 6 hours',
    request: { params: idParamsSchema },
    responses: describeReply(generatedFileLinkSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await createRecordLink(services, viewer, id), 200);
  },
);

recordRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/approval-records/{token}',
    summary: 'Download a sign-off record',
    request: { params: z.object({ token: z.string() }) },
    responses: PDF_REPLIES,
  }),
  async context => {
    const { token } = context.req.valid('param');
    return sendGeneratedFile(
      context,
      await getRecordByToken(context.var.services, token),
    );
  },
);
