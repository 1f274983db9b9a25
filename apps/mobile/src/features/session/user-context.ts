import type { UserApi } from '../../api/user-api';
import type { Ports } from '../../ports/ports';
import type { ServerClock } from '../clock/server-clock';

/** What every store of one signed-in account works with. */
export interface UserContext {
  ports: Ports;
  userId: string;
  api: UserApi;
  serverClock: ServerClock;
  /** Aborts when the account is signed out or deleted. */
  signal: AbortSignal;
}
