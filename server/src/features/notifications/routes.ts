import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { emptySchema, idParamsSchema } from '../../../../domain/schemas/common';
import {
  channelSwitchesSchema,
  inboxFilterSchema,
  notificationPageSchema,
  notificationPrefsSchema,
  notificationSchema,
  notificationsQuerySchema,
  notificationTypeSchema,
  unreadCountSchema,
} from '../../../../domain/schemas/notifications';
import {
  createRouter,
  describeBody,
  describeReply,
} from '../../platform/http/router';
import { USERS_ONLY } from '../access/routeRules';
import {
  countUnread,
  getNotification,
  listNotifications,
  markRead,
} from './inbox';
import { getPreferences, setProjectMuted, updateSwitches } from './preferences';

export const notificationRoutes = createRouter();

notificationRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/notifications',
    summary: 'Read a page of the in-app feed or the push feed, newest first',
    request: { query: notificationsQuerySchema },
    responses: describeReply(notificationPageSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const query = context.req.valid('query');
    return context.json(await listNotifications(services, viewer, query), 200);
  },
);

notificationRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/notifications/unread-count',
    summary: "Count the Inbox's unread notifications",
    responses: describeReply(unreadCountSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    return context.json(await countUnread(services, viewer), 200);
  },
);

notificationRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark every notification that matches the filter as read',
    request: { query: inboxFilterSchema },
    responses: describeReply(emptySchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    await markRead(services, viewer, context.req.valid('query'));
    return context.json({}, 200);
  },
);

notificationRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'post',
    path: '/notifications/{id}/read',
    summary: 'Mark a notification as read',
    request: { params: idParamsSchema },
    responses: describeReply(notificationSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    await markRead(services, viewer, { itemId: id });
    return context.json(await getNotification(services, viewer, id), 200);
  },
);

notificationRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'get',
    path: '/notification-prefs',
    summary: "Read the user's notification settings",
    responses: describeReply(notificationPrefsSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    return context.json(await getPreferences(services.db, viewer.userId), 200);
  },
);

notificationRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'patch',
    path: '/notification-prefs/{type}',
    summary: 'Switch channels on or off for one type of notification',
    request: {
      params: z.object({ type: notificationTypeSchema }),
      body: describeBody(channelSwitchesSchema.partial()),
    },
    responses: describeReply(notificationPrefsSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { type } = context.req.valid('param');
    const changes = context.req.valid('json');
    return context.json(
      await updateSwitches(services, viewer, type, changes),
      200,
    );
  },
);

notificationRoutes.openapi(
  createRoute({
    ...USERS_ONLY,
    method: 'put',
    path: '/projects/{id}/mute',
    summary: "Mute or unmute a project's notifications for the user",
    request: {
      params: idParamsSchema,
      body: describeBody(z.object({ muted: z.boolean() })),
    },
    responses: describeReply(notificationPrefsSchema),
  }),
  async context => {
    const { services, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { muted } = context.req.valid('json');
    return context.json(
      await setProjectMuted(services, viewer, id, muted),
      200,
    );
  },
);
