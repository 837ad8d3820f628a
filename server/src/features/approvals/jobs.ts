import { sendApproverMailJob } from './approverMail';
import { sendDueRemindersJob } from './reminders';

export const approvalJobs = [sendApproverMailJob, sendDueRemindersJob];
