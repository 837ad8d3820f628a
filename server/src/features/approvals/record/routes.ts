import { createRoute } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { z } from 'zod';
import { idParamsSchema } from '../../../../../domain/schemas/common';
import { notesLinkSchema } from '../../../../../domain/schemas/notes';
import { formatDisposition } from '../../../platform/http/fileReplies';
import { createRouter, describeReply } from '../../../platform/http/router';
import { NO_TOKEN, USERS_ONLY } from '../../access/routeRules';
import {
  createRecordLink,
  exportRecord,
  getRecordByToken,
  type RecordFile,
} from './service';

const PDF_REPLIES = { 200: { description: 'The record, as a PDF' } };

function sendRecord(context: Context, file: RecordFile): Response {
  return context.body(new Uint8Array(file.content), 200, {
    'Content-Disposition': formatDisposition(file.fileName),
    'Content-Type': file.mime,
  });
}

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
    return sendRecord(context, await exportRecord(services, viewer, id));
  },
);

recordRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/approval-requests/{id}/record-link',
    summary: 'Create a link to the sign-off record, valid for 6 hours',
    request: { params: idParamsSchema },
    responses: describeReply(notesLinkSchema),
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
    return sendRecord(
      context,
      await getRecordByToken(context.var.services, token),
    );
  },
);
