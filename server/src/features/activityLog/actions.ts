import type { ActivityCategory } from '../../../../domain/schemas/activityLog';

interface ActionDefinition {
  category: ActivityCategory;
  /** `%s` stands for the subjects. */
  template: string;
}

/** The log stores these keys, so none may be renamed or removed. */
export const LOG_ACTIONS = {
  uploaded: { category: 'upload', template: 'uploaded %s' },
  copied_in: { category: 'upload', template: 'added a copy of %s' },
  copied_out: { category: 'share', template: 'copied %s to another project' },
  link_created: { category: 'share', template: 'created a link' },
  shared: { category: 'share', template: 'shared %s' },
  unshared: { category: 'share', template: 'stopped sharing %s' },
  invited: { category: 'share', template: 'invited %s to a link' },
  uninvited: { category: 'share', template: 'removed %s from a link' },
  link_changed: { category: 'share', template: 'changed a link' },
  link_revoked: { category: 'share', template: 'ended the link %s' },
  link_restored: { category: 'share', template: 'reopened the link %s' },
  downloaded: { category: 'download', template: 'downloaded %s' },
  approved: { category: 'decision', template: 'approved %s' },
  rejected: { category: 'decision', template: 'requested changes on %s' },
  withdrawn: {
    category: 'decision',
    template: 'withdrew their decision on %s',
  },
  set_aside: { category: 'decision', template: 'set aside a decision on %s' },
  request_created: {
    category: 'decision',
    template: 'requested approval of %s',
  },
  request_changed: {
    category: 'decision',
    template: 'changed the approval request for %s',
  },
  request_cancelled: {
    category: 'decision',
    template: 'cancelled the approval request for %s',
  },
  signed_off: {
    category: 'decision',
    template: 'completed the sign-off of %s',
  },
  deleted: { category: 'deletion', template: 'deleted %s' },
  restored: { category: 'deletion', template: 'restored %s' },
  purged: { category: 'deletion', template: 'deleted %s for good' },
  project_deleted: { category: 'deletion', template: 'deleted the project' },
  project_restored: { category: 'deletion', template: 'restored the project' },
  access_granted: { category: 'access', template: 'gave access to %s' },
  access_removed: { category: 'access', template: 'ended access for %s' },
  made_private: { category: 'access', template: 'made the project private' },
  made_open: {
    category: 'access',
    template: 'opened the project to all members',
  },
  archived: { category: 'access', template: 'archived the project' },
  unarchived: {
    category: 'access',
    template: 'took the project out of the archive',
  },
  permissions_changed: {
    category: 'access',
    template: 'changed the permissions',
  },
} satisfies Record<string, ActionDefinition>;

export type LogAction = keyof typeof LOG_ACTIONS;

export function listCategoryActions(category: ActivityCategory): LogAction[] {
  return (Object.keys(LOG_ACTIONS) as LogAction[]).filter(
    action => LOG_ACTIONS[action].category === category,
  );
}

/** With empty `subjects`, only the action: "deleted for good". */
export function describeAction(action: LogAction, subjects: string): string {
  // A function, because a replacement string would interpret "$" in a name.
  return LOG_ACTIONS[action].template.replace(
    ' %s',
    () => subjects && ` ${subjects}`,
  );
}
