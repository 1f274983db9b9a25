/** Runs the tasks of one key in order. Tasks of different keys never wait for each other. */
export class KeyedQueue {
  readonly #lastResultByKey = new Map<number, Promise<void>>();

  /** `task` starts synchronously if `key` is idle, and runs even if the previous task rejects. */
  enqueue(key: number, task: () => Promise<void>): Promise<void> {
    const previousResult = this.#lastResultByKey.get(key);
    const result: Promise<void> = (previousResult?.then(task, task) ?? task()).finally(() => {
      if (this.#lastResultByKey.get(key) === result) this.#lastResultByKey.delete(key);
    });
    this.#lastResultByKey.set(key, result);
    return result;
  }

  /** Rejects if the last task of any key rejects. */
  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.#lastResultByKey.values());
  }
}
