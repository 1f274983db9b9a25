import type { CollectionSummary } from '@photo-proof/api';
import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { CollectionAssignment } from '../../database/collection-assignments';
import { saveCollections } from '../../database/users';
import { reportError } from '../../errors/report-error';
import type { UserContext } from '../session/user-context';
import type { PackCache } from '../vault/pack-cache';
import type { AssignmentOutbox } from './assignment-outbox';
import { sendAssignment } from './send-assignment';

/** The phone's copy of the server's list of collections. Its asynchronous methods must not overlap. */
export class CollectionReplica {
  summaries: CollectionSummary[] = [];
  isStale = false;
  readonly #context: UserContext;
  readonly #packCache: PackCache;
  readonly #outbox: AssignmentOutbox;

  constructor(
    context: UserContext,
    packCache: PackCache,
    outbox: AssignmentOutbox,
    summaries: CollectionSummary[],
  ) {
    this.#context = context;
    this.#packCache = packCache;
    this.#outbox = outbox;
    this.summaries = summaries;
    makeObservable(this, { summaries: observableRef, isStale: observable });
  }

  /** A pack is added only after its seal, so a collection can never block a seal. */
  get unsentAssignments(): CollectionAssignment[] {
    return this.#outbox.pending.filter(({ packId }) => this.#packCache.findSummary(packId));
  }

  async synchronize(): Promise<void> {
    const { api, ports } = this.#context;
    try {
      await this.setSummaries(await api.listCollections());
      const assignments = this.unsentAssignments;
      for (const assignment of assignments) await this.#submitAssignment(assignment);
      if (assignments.length > 0) await this.setSummaries(await api.listCollections());
      runInAction(() => (this.isStale = false));
    } catch (error) {
      runInAction(() => (this.isStale = true));
      reportError(ports, 'sync_collections', error);
    }
  }

  async createIfNew(id: string): Promise<void> {
    const assignment = this.#outbox.listPending(id).find(({ isNewCollection }) => isNewCollection);
    if (assignment) await this.putCollection(id, this.findSummary(id)?.name ?? assignment.collectionName);
  }

  async putCollection(id: string, name: string): Promise<void> {
    const summary = await this.#context.api.putCollection(id, name);
    await this.setSummaries([summary, ...this.summaries.filter((other) => other.id !== id)]);
    await this.#outbox.updatePending(id, { collectionName: name, isNewCollection: false });
  }

  /** Also carries renames and deletions over to the cached packs. */
  async setSummaries(summaries: CollectionSummary[]): Promise<void> {
    const namesById = new Map(summaries.map(({ id, name }) => [id, name]));
    const changedCollections = this.summaries.filter(({ id, name }) => namesById.get(id) !== name);
    runInAction(() => (this.summaries = summaries));
    for (const { id } of changedCollections)
      await this.#packCache.setCollectionName(id, namesById.get(id) ?? null);
    await saveCollections(this.#context.ports.database, this.#context.userId, summaries);
  }

  findSummary(id: string): CollectionSummary | undefined {
    return this.summaries.find((summary) => summary.id === id);
  }

  async #submitAssignment(assignment: CollectionAssignment): Promise<void> {
    const { packId, collectionId } = assignment;
    await this.createIfNew(collectionId);
    const refusalCode = await sendAssignment(this.#context.api, assignment, this.findSummary(collectionId));
    await this.#packCache.fetchDetail(packId);
    // The user may have chosen another collection during the requests.
    if (this.#outbox.findPending(packId)?.collectionId !== collectionId) return;
    await (refusalCode ? this.#outbox.put({ ...assignment, refusalCode }) : this.#outbox.remove(packId));
  }
}
