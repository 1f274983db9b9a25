import { expiryJob } from '../features/retention/expiry-job';
import { reminderJob, reminderScanJob } from '../features/retention/reminder-jobs';
import type { Job } from './job';

export const RETENTION_JOBS: Job[] = [expiryJob, reminderScanJob, reminderJob];
