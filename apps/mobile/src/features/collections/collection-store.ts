import {
  type CollectionDetail,
  type CollectionLinkRequest,
  type CollectionSummary,
  type Link,
  MAX_NAME_LENGTH,
} from '@photo-proof/api';
import { actionBound, computed, makeObservable } from 'mobx';
import pLimit from 'p-limit';
import { coalesceCalls } from '../../concurrency/coalesce-calls';
import type { CollectionAssignment } from '../../database/collection-assignments';
import { AppError, ignoreErrorCode } from '../../errors/app-error';
import { reportError } from '../../errors/report-error';
import { cleanText } from '../../text/clean-text';
import type { UserContext } from '../session/user-context';
import type { PackCache } from '../vault/pack-cache';
import { AssignmentOutbox } from './assignment-outbox';
import { CollectionReplica } from './collection-replica';

export interface CollectionOption {
  id: string;
  name: string;
  /** Includes the packs that are still to be added. */
  packCount: number;
  hasLiveLink: boolean;
  /** Of the live links that have one. */
  linkLabels: string[];
  isOnServer: boolean;
}

/** Choosing an option with `hasLiveLink` asserts that the user was told who will see the pack. */
export type CollectionChoice = CollectionOption | { id: null; name: string };

/** A pack that is sealed but was not added. `reason` is 'has_live_link' or the server's error code. */
interface CollectionNotice {
  packId: string;
  collectionName: string;
  reason: string;
}

export class CollectionStore {
  /** Fetches the list and adds the sealed packs that are waiting for it. Never rejects. */
  readonly refresh = coalesceCalls(() => this.#runExclusively(() => this.#replica.synchronize()));
  readonly #context: UserContext;
  readonly #packCache: PackCache;
  readonly #outbox: AssignmentOutbox;
  readonly #replica: CollectionReplica;
  /** Keeps a list that was requested before a change from overwriting that change. */
  readonly #runExclusively = pLimit(1);

  constructor(context: UserContext, packCache: PackCache, summaries: CollectionSummary[]) {
    this.#context = context;
    this.#packCache = packCache;
    this.#outbox = new AssignmentOutbox(context);
    this.#replica = new CollectionReplica(context, packCache, this.#outbox, summaries);
    makeObservable(this, {
      options: computed,
      notices: computed,
      assign: actionBound,
      dismissNotice: actionBound,
      removePack: actionBound,
      loadDetail: actionBound,
      createLink: actionBound,
      create: actionBound,
      rename: actionBound,
      delete: actionBound,
    });
  }

  get summaries(): CollectionSummary[] {
    return this.#replica.summaries;
  }

  get isStale(): boolean {
    return this.#replica.isStale;
  }

  /** The collections that exist only on this phone, then the server's. */
  get options(): CollectionOption[] {
    const newNames = this.#outbox.pending
      .filter((assignment) => assignment.isNewCollection)
      .map(({ collectionId, collectionName }) => [collectionId, collectionName] as const);
    const names = new Map([...newNames, ...this.summaries.map(({ id, name }) => [id, name] as const)]);
    return [...names].map(([id, name]) => this.#toOption(id, name));
  }

  get notices(): CollectionNotice[] {
    return this.#outbox.all.flatMap(({ packId, collectionName, refusalCode }) =>
      refusalCode ? { packId, collectionName, reason: refusalCode } : [],
    );
  }

  get unsentAssignments(): CollectionAssignment[] {
    return this.#replica.unsentAssignments;
  }

  load(): Promise<void> {
    return this.#outbox.load();
  }

  findForPack(packId: string): CollectionOption | null {
    const assignment = this.#outbox.findPending(packId);
    if (assignment) return this.#toOption(assignment.collectionId, assignment.collectionName);
    const collection = this.#packCache.findSummary(packId)?.collection;
    return collection ? this.#toOption(collection.id, collection.name) : null;
  }

  /** Works offline, for a sealed or an unsealed pack. */
  async assign(packId: string, choice: CollectionChoice): Promise<CollectionOption> {
    const { ports } = this.#context;
    const option =
      choice.id === null ? this.#toOption(ports.random.createUuid(), cleanName(choice.name)) : choice;
    await this.#outbox.put({
      packId,
      collectionId: option.id,
      collectionName: option.name,
      isNewCollection: !option.isOnServer && !this.#replica.findSummary(option.id),
      isLinkAcknowledged: option.hasLiveLink,
      refusalCode: null,
    });
    if (this.#packCache.findSummary(packId)) void this.refresh();
    return option;
  }

  /** Forgets a choice that has not reached the server. Never rejects. */
  async cancelAssignment(packId: string): Promise<void> {
    await this.#outbox
      .remove(packId)
      .catch((error: unknown) => reportError(this.#context.ports, 'cancel_assignment', error));
  }

  dismissNotice(packId: string): Promise<void> {
    return this.cancelAssignment(packId);
  }

  removePack(packId: string): Promise<void> {
    return this.#applyChange(async () => {
      await this.#outbox.remove(packId);
      const pack = this.#packCache.findSummary(packId);
      if (!pack?.collection) return;
      await ignoreErrorCode(
        'collection_not_found',
        this.#context.api.removeCollectionPack(pack.collection.id, packId),
      );
      await this.#packCache.putSummaries([{ ...pack, collection: null }]);
    });
  }

  async loadDetail(id: string): Promise<CollectionDetail> {
    if (!this.#replica.findSummary(id)) await this.#runExclusively(() => this.#replica.createIfNew(id));
    const detail = await this.#context.api.getCollection(id);
    const formerPacks = this.#packCache.summaries.filter(
      (pack) => pack.collection?.id === id && !detail.packs.some((member) => member.id === pack.id),
    );
    await this.#packCache.putSummaries(detail.packs);
    for (const pack of formerPacks) await this.#packCache.fetchDetail(pack.id);
    return detail;
  }

  /** The link is meant for the whole collection, including the packs that this phone has yet to add. */
  async createLink(id: string, request: CollectionLinkRequest): Promise<Link> {
    const link = await this.#runExclusively(async () => {
      await this.#replica.createIfNew(id);
      const createdLink = await this.#context.api.createCollectionLink(id, request);
      await this.#outbox.updatePending(id, { isLinkAcknowledged: true });
      return createdLink;
    });
    await this.refresh();
    return link;
  }

  async create(name: string): Promise<string> {
    const id = this.#context.ports.random.createUuid();
    await this.rename(id, name);
    return id;
  }

  rename(id: string, name: string): Promise<void> {
    return this.#applyChange(() => this.#replica.putCollection(id, cleanName(name)));
  }

  /** Keeps the packs. */
  delete(id: string): Promise<void> {
    return this.#applyChange(async () => {
      await ignoreErrorCode('collection_not_found', this.#context.api.deleteCollection(id));
      for (const { packId } of this.#outbox.listPending(id)) await this.#outbox.remove(packId);
      await this.#replica.setSummaries(this.summaries.filter((summary) => summary.id !== id));
    });
  }

  async #applyChange(request: () => Promise<void>): Promise<void> {
    await this.#runExclusively(request);
    void this.refresh();
  }

  #toOption(id: string, fallbackName: string): CollectionOption {
    const summary = this.#replica.findSummary(id);
    return {
      id,
      name: summary?.name ?? fallbackName,
      packCount: (summary?.pack_count ?? 0) + this.#outbox.listPending(id).length,
      hasLiveLink: Boolean(summary?.links.length),
      linkLabels: summary?.links.flatMap((link) => link.label ?? []) ?? [],
      isOnServer: summary !== undefined,
    };
  }
}

function cleanName(name: string): string {
  const cleanedName = cleanText(name, MAX_NAME_LENGTH);
  if (!cleanedName) throw new AppError('invalid_request', 'the collection name is empty');
  return cleanedName;
}
