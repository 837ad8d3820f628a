import type { Router } from '../platform/http/router';
import type { JobDefinition } from '../platform/jobs';
import { accountJobs } from './account/jobs';
import { accountRoutes } from './account/routes';
import {
  defineDispatchJob,
  type ActivityConsumer,
} from './activity/dispatchActivities';
import { activityLogRoutes } from './activityLog/routes';
import { saveLogEntries } from './activityLog/saveLogEntries';
import { apiKeyRoutes } from './apiKeys/routes';
import { appLinkRoutes } from './appLinks/routes';
import { approvalJobs } from './approvals/jobs';
import { recordRoutes } from './approvals/record/routes';
import { approvalRoutes } from './approvals/routes';
import { assetListRoutes } from './assetLists/routes';
import { assetJobs } from './assets/jobs';
import { assetRoutes } from './assets/routes';
import { attachmentJobs } from './attachments/jobs';
import { attachmentRoutes } from './attachments/routes';
import { authJobs } from './auth/jobs';
import { authRoutes } from './auth/routes';
import { captionJobs } from './captions/jobs';
import { captionRoutes } from './captions/routes';
import { changeFeedRoutes } from './changeFeed/routes';
import { collectionRoutes } from './collections/routes';
import { commentRoutes } from './comments/routes';
import { compareNewVersions } from './comparisons/compareNewVersions';
import { comparisonJobs } from './comparisons/jobs';
import { comparisonRoutes } from './comparisons/routes';
import { downloadRoutes } from './downloads/routes';
import { engagementRoutes } from './engagement/routes';
import { saveDownloads } from './engagement/saveDownloads';
import { exportRoutes } from './exports/routes';
import { fieldJobs } from './fields/jobs';
import { fieldRoutes } from './fields/routes';
import { folderRoutes } from './folders/routes';
import { guestJobs } from './guests/jobs';
import { queueReplyMails } from './guests/queueReplyMails';
import { guestRoutes } from './guests/routes';
import { healthRoutes } from './health/routes';
import { itemRoutes } from './items/routes';
import { logoJobs } from './logos/jobs';
import { logoRoutes } from './logos/routes';
import { mediaJobs } from './media/jobs';
import { mediaRoutes } from './media/routes';
import { memberJobs } from './members/jobs';
import { memberRoutes } from './members/routes';
import { renderNotePicturesJob } from './notes/pdf/pictureJob';
import { noteRoutes } from './notes/routes';
import { notificationJobs } from './notifications/jobs';
import { notifyOfActivities } from './notifications/notifyOfActivities';
import { notificationRoutes } from './notifications/routes';
import { projectRoutes } from './projects/routes';
import { discardOrphanedUploadsJob } from './retention/discardOrphanedUploads';
import { purgeProjectsJob } from './retention/jobs';
import { retentionRoutes } from './retention/routes';
import { searchJobs } from './search/jobs';
import { searchRoutes } from './search/routes';
import { shareJobs } from './shares/jobs';
import { offerNewVersions } from './shares/offerNewVersions';
import { shareRoutes } from './shares/routes';
import { stackRoutes } from './stacks/routes';
import { trashJobs } from './trash/jobs';
import { trashRoutes } from './trash/routes';
import { fileRoutes } from './uploads/fileRoutes';
import { uploadJobs } from './uploads/jobs';
import { uploadRoutes } from './uploads/routes';
import { usageRoutes } from './usage/routes';
import { versionRoutes } from './trash/versionRoutes';
import { webhookJobs } from './webhooks/jobs';
import { queueWebhookDeliveries } from './webhooks/queueDeliveries';
import { webhookRoutes } from './webhooks/routes';
import { workspaceRoutes } from './workspaces/routes';

export const ROUTERS: Router[] = [
  accountRoutes,
  activityLogRoutes,
  apiKeyRoutes,
  appLinkRoutes,
  approvalRoutes,
  assetListRoutes,
  assetRoutes,
  attachmentRoutes,
  authRoutes,
  captionRoutes,
  changeFeedRoutes,
  collectionRoutes,
  commentRoutes,
  comparisonRoutes,
  downloadRoutes,
  engagementRoutes,
  exportRoutes,
  fieldRoutes,
  fileRoutes,
  folderRoutes,
  guestRoutes,
  healthRoutes,
  itemRoutes,
  logoRoutes,
  mediaRoutes,
  memberRoutes,
  noteRoutes,
  notificationRoutes,
  projectRoutes,
  recordRoutes,
  retentionRoutes,
  searchRoutes,
  shareRoutes,
  stackRoutes,
  trashRoutes,
  uploadRoutes,
  usageRoutes,
  versionRoutes,
  webhookRoutes,
  workspaceRoutes,
];

const ACTIVITY_CONSUMERS: ActivityConsumer[] = [
  compareNewVersions,
  notifyOfActivities,
  offerNewVersions,
  queueReplyMails,
  queueWebhookDeliveries,
  saveDownloads,
  saveLogEntries,
];

export const JOBS: JobDefinition[] = [
  defineDispatchJob(ACTIVITY_CONSUMERS),
  ...accountJobs,
  ...approvalJobs,
  ...assetJobs,
  ...attachmentJobs,
  ...authJobs,
  ...captionJobs,
  ...comparisonJobs,
  ...fieldJobs,
  ...guestJobs,
  ...logoJobs,
  ...mediaJobs,
  ...memberJobs,
  renderNotePicturesJob,
  ...notificationJobs,
  discardOrphanedUploadsJob,
  purgeProjectsJob,
  ...searchJobs,
  ...shareJobs,
  ...trashJobs,
  ...uploadJobs,
  ...webhookJobs,
];
