import { reportError } from '../../errors/report-error';
import type { Ports } from '../../ports/ports';

/** Never rejects: without the task, sealing still resumes when the app is opened. */
export async function scheduleBackgroundSealing(ports: Ports, isNeeded: boolean): Promise<void> {
  await ports.backgroundTask
    .setScheduled(isNeeded)
    .catch((error: unknown) => reportError(ports, 'schedule_task', error));
}
