import type { PackSummary } from '@photo-proof/api';
import { reaction } from 'mobx';
import { coalesceCalls } from '../../concurrency/coalesce-calls';
import { reportError } from '../../errors/report-error';
import type { ScheduledNotification } from '../../ports/notifications';
import type { Ports } from '../../ports/ports';
import type { UserContext } from '../session/user-context';
import type { PackCache } from '../vault/pack-cache';
import { DAY_MS } from '../vault/vault-filter';

const ALERT_LEAD_DAYS = 3;
/** Android refuses more than 500 alarms from one app. Later alerts are scheduled as earlier ones pass. */
const MAX_ALERT_COUNT = 200;

/** Keeps the scheduled alerts in sync with the cached expiry dates until the account signs out. */
export function watchExpiryDates({ ports, signal }: UserContext, packCache: PackCache): void {
  const reconcile = coalesceCalls(() =>
    reconcileExpiryAlerts(ports, signal.aborted ? [] : packCache.summaries),
  );
  reaction(
    () => packCache.summaries,
    () => void reconcile(),
    { fireImmediately: true, signal },
  );
}

/** Leaves exactly the alerts of `packs` scheduled. An alert's id is its pack's id. Never rejects. */
export async function reconcileExpiryAlerts(ports: Ports, packs: PackSummary[]): Promise<void> {
  const { notifications, clock } = ports;
  try {
    const scheduledAlerts = await notifications.listScheduled();
    const scheduledKeys = new Set(scheduledAlerts.map(getAlertKey));
    // Android delivers alarms late in Doze, so one that is due but still scheduled is kept.
    const expectedAlerts = packs
      .filter((pack) => pack.state === 'sealed')
      .map(toAlert)
      .filter((alert) => alert.triggerTimeMs > clock.getWallTimeMs() || scheduledKeys.has(getAlertKey(alert)))
      .sort((first, second) => first.triggerTimeMs - second.triggerTimeMs)
      .slice(0, MAX_ALERT_COUNT);
    const expectedIds = new Set(expectedAlerts.map((alert) => alert.id));

    for (const alert of scheduledAlerts) {
      if (!expectedIds.has(alert.id)) await notifications.cancel(alert.id);
    }
    for (const alert of expectedAlerts) {
      if (!scheduledKeys.has(getAlertKey(alert))) await notifications.schedule(alert);
    }
  } catch (error) {
    reportError(ports, 'schedule_alerts', error);
  }
}

function toAlert(pack: PackSummary): ScheduledNotification {
  return {
    id: pack.id,
    title: `${pack.title ? `“${pack.title}”` : 'A pack'} expires in ${ALERT_LEAD_DAYS} days`,
    body: 'Its link will stop working. Open it to download a copy or keep it longer.',
    triggerTimeMs: Date.parse(pack.available_until) - ALERT_LEAD_DAYS * DAY_MS,
  };
}

function getAlertKey(alert: ScheduledNotification): string {
  return `${alert.id}@${alert.triggerTimeMs}`;
}
