import type { NavigatorScreenParams } from '@react-navigation/native';

export type ProjectsStackParams = {
  Projects: undefined;
  /** Shows `collectionId`, or else `folderId`, which defaults to the project's root. */
  Browser: { projectId: string; folderId?: string; collectionId?: string };
};

export type TabParams = {
  ProjectsTab: NavigatorScreenParams<ProjectsStackParams> | undefined;
  /** `projectId` limits the search to one project. */
  Search: { projectId?: string } | undefined;
  Shares: undefined;
  Inbox: { tab?: 'waiting' } | undefined;
  Account: undefined;
};

export type AccountStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Without `assetListId`, swiping follows the saved sort of the asset's folder. */
  Player: {
    projectId: string;
    assetId: string;
    assetListId?: string;
    commentId?: string;
    versionId?: string;
  };
  Uploads: undefined;
  OfflineStorage: undefined;
  Trash: { projectId: string };
  ProjectSettings: { projectId: string };
  ProjectActivity: { projectId: string };
  Storage: { workspaceId: string };
  Fields: { workspaceId: string };
  ApiKeys: { workspaceId: string };
  Webhooks: { workspaceId: string };
  Webhook: { workspaceId: string; webhookId: string };
  /** `inviteToProjectId` opens the invitation form with that project and `inviteRole` chosen. */
  Members: {
    workspaceId: string;
    inviteToProjectId?: string;
    inviteRole?: 'member' | 'reviewer';
  };
  NotificationSettings: undefined;
  /** Edits `shareId`, or starts a new share with the assets of `assetListId`, or else following `folderId`. */
  ShareEditor: {
    projectId: string;
    shareId?: string;
    assetListId?: string;
    folderId?: string;
  };
  ShareDetails: { shareId: string };
  /** Changes `requestId`, or starts a new request with the assets of `assetListId`. */
  ApprovalEditor: {
    projectId: string;
    requestId?: string;
    assetListId?: string;
  };
  ApprovalRequest: { requestId: string };
};

export type EntryStackParams = {
  Home: NavigatorScreenParams<AccountStackParams> | undefined;
  VerifyLink: { token: string; server?: string };
  SharedLink: {
    token: string;
    server?: string;
    email?: string;
    assetId?: string;
    commentId?: string;
  };
};

type AllParams = EntryStackParams &
  AccountStackParams &
  TabParams &
  ProjectsStackParams;

export interface ScreenProps<Name extends keyof AllParams> {
  route: { params: AllParams[Name] };
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends EntryStackParams, AccountStackParams {}
  }
}

/** For `navigate('Tabs', …, { pop: true })`: opens a folder from any screen. */
export function buildBrowserTarget(
  params: ProjectsStackParams['Browser'],
): NavigatorScreenParams<TabParams> {
  return {
    screen: 'ProjectsTab',
    params: { screen: 'Browser', params, initial: false },
  };
}
