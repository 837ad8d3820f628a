import { deleteWorkspaceJob } from '../workspaces/deleteWorkspaces';
import { restampAuthoredRecordsJob } from './authoredRecords';
import { deleteAvatarFilesJob, processAvatarJob } from './avatarJobs';

export const accountJobs = [
  restampAuthoredRecordsJob,
  processAvatarJob,
  deleteAvatarFilesJob,
  deleteWorkspaceJob,
];
