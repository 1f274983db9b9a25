import type { Bytes, Mime } from '@photo-proof/protocol';

/** The very bytes that were hashed. */
export interface Original {
  getUrl(): string;
  release(): void;
}

export function createOriginal(content: Bytes, mime: Mime): Original {
  // A Blob copies its content, so it is made on first display, and then replaces the buffer.
  let contentOrUrl: Bytes | string = content;
  return {
    getUrl: () => {
      if (typeof contentOrUrl !== 'string') {
        contentOrUrl = URL.createObjectURL(new Blob([contentOrUrl], { type: mime }));
      }
      return contentOrUrl;
    },
    release: () => {
      if (typeof contentOrUrl === 'string') URL.revokeObjectURL(contentOrUrl);
    },
  };
}
