import { and, eq, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type {
  ChannelSwitches,
  NotificationPrefs,
  NotificationType,
} from '../../../../domain/schemas/notifications';
import {
  definePreparedQuery,
  matchAnyId,
  type Executor,
} from '../../platform/database';
import type { Services } from '../../platform/services';
import { requireProjectAccess } from '../access/projectAccess';
import type { UserViewer } from '../access/viewer';
import { mutedProjects, notificationPrefs } from './tables';

const DEFAULT_SWITCHES: NotificationPrefs['types'] = {
  comment: { push: true, inApp: true, email: false },
  mention: { push: true, inApp: true, email: true },
  upload: { push: true, inApp: true, email: false },
  status: { push: true, inApp: true, email: true },
  approval_request: { push: true, inApp: true, email: true },
  approval_reminder: { push: true, inApp: true, email: true },
  approval_result: { push: true, inApp: true, email: true },
  share_view: { push: false, inApp: true, email: false },
};

type PreferenceLookup = (userId: string) => NotificationPrefs;

const getSwitchesQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(notificationPrefs)
    .where(matchAnyId(notificationPrefs.userId, sql.placeholder('userIds')))
    .prepare('list_notification_switches'),
);

const getMutesQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(mutedProjects)
    .where(matchAnyId(mutedProjects.userId, sql.placeholder('userIds')))
    .prepare('list_muted_projects'),
);

export async function loadPreferences(
  executor: Executor,
  userIds: string[],
): Promise<PreferenceLookup> {
  const switchRows = await getSwitchesQuery(executor).execute({ userIds });
  const muteRows = await getMutesQuery(executor).execute({ userIds });
  const switchesByUserId = groupBy(switchRows, row => row.userId);
  const mutesByUserId = groupBy(muteRows, row => row.userId);
  return userId => {
    const overrides = (switchesByUserId[userId] ?? []).map(
      ({ type, push, inApp, email }) => [type, { push, inApp, email }] as const,
    );
    return {
      types: { ...DEFAULT_SWITCHES, ...Object.fromEntries(overrides) },
      mutedProjectIds: (mutesByUserId[userId] ?? []).map(row => row.projectId),
    };
  };
}

export async function getPreferences(
  executor: Executor,
  userId: string,
): Promise<NotificationPrefs> {
  const lookUpPreferences = await loadPreferences(executor, [userId]);
  return lookUpPreferences(userId);
}

export function selectChannels(
  preferences: NotificationPrefs,
  type: NotificationType,
  projectId: string,
): ChannelSwitches {
  return preferences.mutedProjectIds.includes(projectId)
    ? { push: false, inApp: false, email: false }
    : preferences.types[type];
}

export async function updateSwitches(
  { db }: Services,
  { userId }: UserViewer,
  type: NotificationType,
  changes: Partial<ChannelSwitches>,
): Promise<NotificationPrefs> {
  await db
    .insert(notificationPrefs)
    .values({ userId, type, ...DEFAULT_SWITCHES[type], ...changes })
    .onConflictDoUpdate({
      target: [notificationPrefs.userId, notificationPrefs.type],
      set: { type, ...changes },
    });
  return getPreferences(db, userId);
}

export async function setProjectMuted(
  { db }: Services,
  viewer: UserViewer,
  projectId: string,
  isMuted: boolean,
): Promise<NotificationPrefs> {
  const { userId } = viewer;
  await requireProjectAccess(db, viewer, projectId);
  if (isMuted) {
    await db
      .insert(mutedProjects)
      .values({ userId, projectId })
      .onConflictDoNothing();
  } else {
    await db
      .delete(mutedProjects)
      .where(
        and(
          eq(mutedProjects.userId, userId),
          eq(mutedProjects.projectId, projectId),
        ),
      );
  }
  return getPreferences(db, userId);
}
