import type { Account } from '@photo-proof/api';
import { TEXT_LIMITS } from '@photo-proof/protocol/signing';
import { actionBound, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { coalesceCalls } from '../../concurrency/coalesce-calls';
import { saveAccount, saveCapturerName, type UserData } from '../../database/users';
import { reportError } from '../../errors/report-error';
import { cleanText } from '../../text/clean-text';
import type { UserContext } from './user-context';

export class AccountStore {
  /** The last response of `GET /me`. */
  details: Account | null = null;
  isLimitReached = false;
  capturerName: string | null = null;
  readonly refresh = coalesceCalls(() => this.#fetchDetails());
  readonly #context: UserContext;

  constructor(context: UserContext, { account, capturerName }: UserData) {
    this.#context = context;
    this.capturerName = capturerName;
    this.#setDetails(account);
    makeObservable(this, {
      details: observableRef,
      isLimitReached: observable,
      capturerName: observable,
      setCapturerName: actionBound,
    });
  }

  async setCapturerName(name: string): Promise<void> {
    const capturerName = cleanText(name, TEXT_LIMITS.capturerName);
    await saveCapturerName(this.#context.ports.database, this.#context.userId, capturerName);
    runInAction(() => (this.capturerName = capturerName));
  }

  async #fetchDetails(): Promise<void> {
    const { api, ports } = this.#context;
    try {
      const details = await api.getAccount();
      this.#setDetails(details);
      await saveAccount(ports.database, details);
    } catch (error) {
      // The cached period may have ended in the meantime.
      this.#setDetails(this.details);
      reportError(ports, 'refresh_account', error);
    }
  }

  #setDetails(details: Account | null): void {
    runInAction(() => {
      this.details = details;
      this.isLimitReached =
        details !== null && isQuotaUsed(details, this.#context.serverClock.estimateTimeMs());
    });
  }
}

/** The count of a period that has ended must not keep an offline user from capturing. */
function isQuotaUsed(account: Account, nowMs: number): boolean {
  const hasPeriodEnded = account.period_end !== null && Date.parse(account.period_end) <= nowMs;
  return account.packs_used >= account.pack_limit && !hasPeriodEnded;
}
