import { observable, runInAction } from 'mobx';
import {
  type CollectionAssignment,
  deleteAssignment,
  listAssignments,
  saveAssignment,
} from '../../database/collection-assignments';
import type { UserContext } from '../session/user-context';

/** The stored assignments as observable state. */
export class AssignmentOutbox {
  readonly #context: UserContext;
  readonly #byPackId = observable.map<string, CollectionAssignment>({}, { deep: false });

  constructor(context: UserContext) {
    this.#context = context;
  }

  get all(): CollectionAssignment[] {
    return [...this.#byPackId.values()];
  }

  get pending(): CollectionAssignment[] {
    return this.all.filter((assignment) => assignment.refusalCode === null);
  }

  findPending(packId: string): CollectionAssignment | undefined {
    const assignment = this.#byPackId.get(packId);
    return assignment?.refusalCode === null ? assignment : undefined;
  }

  listPending(collectionId: string): CollectionAssignment[] {
    return this.pending.filter((assignment) => assignment.collectionId === collectionId);
  }

  async load(): Promise<void> {
    const assignments = await listAssignments(this.#context.ports.database, this.#context.userId);
    runInAction(() => assignments.forEach((assignment) => this.#byPackId.set(assignment.packId, assignment)));
  }

  async put(assignment: CollectionAssignment): Promise<void> {
    await saveAssignment(this.#context.ports.database, this.#context.userId, assignment);
    runInAction(() => this.#byPackId.set(assignment.packId, assignment));
  }

  async updatePending(collectionId: string, changes: Partial<CollectionAssignment>): Promise<void> {
    for (const assignment of this.listPending(collectionId)) await this.put({ ...assignment, ...changes });
  }

  async remove(packId: string): Promise<void> {
    if (!this.#byPackId.has(packId)) return;
    await deleteAssignment(this.#context.ports.database, packId);
    runInAction(() => this.#byPackId.delete(packId));
  }
}
