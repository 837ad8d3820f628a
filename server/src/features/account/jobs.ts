import { deleteWorkspaceJob } from '../workspaces/deleteWorkspace';
import { restampAuthoredRecordsJob } from './authoredRecords';
import { deleteAvatarFilesJob, processAvatarJob } from './avatarJobs';

export const accountJobs = [
  restampAuthoredRecordsJob,
  processAvatarJob,
  deleteAvatarFilesJob,
  deleteWorkspaceJob,
];
