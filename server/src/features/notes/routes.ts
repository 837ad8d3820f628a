import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { idParamsSchema } from '../../../../domain/schemas/common';
import { generatedFileLinkSchema } from '../../../../domain/schemas/downloads';
import {
  noteOptionsSchema,
  selectionNotesLinkSchema,
  selectionNotesRequestSchema,
} from '../../../../domain/schemas/notes';
import { sendGeneratedFile } from '../../platform/http/fileReplies';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { NO_TOKEN, USERS_AND_VISITORS, USERS_ONLY } from '../access/routeRules';
import {
  createSelectionNotesLink,
  createVersionNotesLink,
  getNotesByToken,
} from './links';
import { exportVersionNotes } from './versionNotes';

const FILE_REPLIES = {
  200: { description: 'The notes, as UTF-8 text or a PDF' },
};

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
    return sendGeneratedFile(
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
    responses: describeReply(generatedFileLinkSchema),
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
    return sendGeneratedFile(
      context,
      await getNotesByToken(context.var.services, token),
    );
  },
);
