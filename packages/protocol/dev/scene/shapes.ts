// SVG elements in the scene's coordinates: 600 wide and 800 high. Filters and gradients are in definitions.ts.

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function strokePath(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function applyFilter(filter: 'soft' | 'diffuse', ...elements: string[]): string {
  return `<g filter="url(#${filter})">${elements.join('')}</g>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** A deterministic pseudo-random number in [0, 1). */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9 + 1) * 43_758.5) % 1;
}

/** The path of an ellipse with an irregular edge. */
export function getIrregularOutline(x: number, y: number, radiusX: number, radiusY: number): string {
  const points = repeatShape(120, (index) => {
    const angle = (index / 60) * Math.PI;
    const scale = [3, 5, 8, 13, 21].reduce(
      (sum, frequency) =>
        sum + (0.3 / frequency) * Math.sin(angle * frequency + 7 * getNoise(radiusX + frequency)),
      1,
    );
    return `${(x + Math.cos(angle) * radiusX * scale).toFixed(1)} ${(y + Math.sin(angle) * radiusY * scale).toFixed(1)} `;
  });
  return `M${points}Z`;
}
