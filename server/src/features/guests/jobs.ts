import { sendGuestCodeJob } from './challenges';
import { sendReplyMailJob } from './replyMail';

export const guestJobs = [sendGuestCodeJob, sendReplyMailJob];
