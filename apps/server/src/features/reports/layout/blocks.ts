/** Measured content, in points. Its height is known before it is drawn, so it is never split across pages. */
export interface Block {
  height: number;
  draw(x: number, y: number): void;
}

/** A falsy item is left out, so that optional content reads `condition && block`. */
export type OptionalBlock = Block | false | null | undefined;

export function stackBlocks(items: OptionalBlock[], gap = 0): Block {
  const blocks = items.filter((item) => !!item);
  return {
    height: Math.max(
      blocks.reduce((sum, block) => sum + block.height + gap, -gap),
      0,
    ),
    draw(x, y) {
      let top = y;
      for (const block of blocks) {
        block.draw(x, top);
        top += block.height + gap;
      }
    },
  };
}

/** Positions each block by its offset from a common top left corner. */
export function placeBlocks(...placements: [block: Block, left: number, top?: number][]): Block {
  return {
    height: Math.max(...placements.map(([block, , top = 0]) => top + block.height)),
    draw(x, y) {
      for (const [block, left, top = 0] of placements) block.draw(x + left, y + top);
    },
  };
}
