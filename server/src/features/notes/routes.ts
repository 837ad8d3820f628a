import { Readable } from 'node:stream';
import { createRoute } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { z } from 'zod';
import { idParamsSchema } from '../../../../domain/schemas/common';
import {
  noteOptionsSchema,
  notesLinkSchema,
  selectionNotesLinkSchema,
  selectionNotesRequestSchema,
} from '../../../../domain/schemas/notes';
import {
  formatDisposition,
  toResponseBody,
} from '../../platform/http/fileReplies';
import {
  createRouter,
  describeBody,
  describeReply,
  type HttpEnvironment,
} from '../../platform/http/router';
import { NO_TOKEN, USERS_AND_VISITORS, USERS_ONLY } from '../access/routeRules';
import {
  createSelectionNotesLink,
  createVersionNotesLink,
  getNotesByToken,
} from './links';
import type { NotesFile } from './notesFile';
import { exportVersionNotes } from './versionNotes';

const FILE_REPLIES = {
  200: { description: 'The notes, as UTF-8 text or a PDF' },
};

async function sendNotesFile<Environment extends HttpEnvironment>(
  context: Context<Environment>,
  { content, ...file }: NotesFile,
): Promise<Response> {
  const isText = typeof content !== 'function';
  const headers = {
    'Content-Disposition': formatDisposition(file.fileName),
    'Content-Type': isText ? `${file.mime}; charset=utf-8` : file.mime,
    ...(file.warning && { 'Export-Warning': file.warning }),
  };
  if (typeof content === 'object') {
    const body = Readable.from(content, { objectMode: false });
    return context.body(
      toResponseBody(body, context.env.outgoing),
      200,
      headers,
    );
  }
  return context.body(
    isText ? content : new Uint8Array(await content()),
    200,
    headers,
  );
}

export const noteRoutes = createRouter();

noteRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'get',
    path: '/assets/{id}/notes',
    summary: "Export a version's notes as timeline markers, CSV or PDF",
    request: { params: idParamsSchema, query: noteOptionsSchema },
    responses: FILE_REPLIES,
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const options = context.req.valid('query');
    return sendNotesFile(
      context,
      await exportVersionNotes(services, viewer, id, options),
    );
  },
);

noteRoutes.openapi(
  createRoute({
    ...USERS_AND_VISITORS,
    method: 'post',
    path: '/assets/{id}/notes-link',
    summary: "Create a link to a version's notes, valid for 6 hours",
    request: { params: idParamsSchema, body: describeBody(noteOptionsSchema) },
    responses: describeReply(notesLinkSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const options = context.req.valid('json');
    return context.json(
      await createVersionNotesLink(services, viewer, id, options),
      200,
    );
  },
);

noteRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/projects/{id}/notes-link',
    summary:
      'Create a link to one CSV of the notes on assets and folders, valid for 6 hours',
    request: {
      params: idParamsSchema,
      body: describeBody(selectionNotesRequestSchema),
    },
    responses: describeReply(selectionNotesLinkSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const request = context.req.valid('json');
    return context.json(
      await createSelectionNotesLink(services, viewer, id, request),
      200,
    );
  },
);

noteRoutes.openapi(
  createRoute({
    ...NO_TOKEN,
    method: 'get',
    path: '/notes/{token}',
    summary: 'Download exported notes',
    request: { params: z.object({ token: z.string() }) },
    responses: FILE_REPLIES,
  }),
  async context => {
    const { token } = context.req.valid('param');
    return sendNotesFile(
      context,
      await getNotesByToken(context.var.services, token),
    );
  },
);
