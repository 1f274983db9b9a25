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

export function applyFilter(filter: 'soft' | 'diffuse' | 'rough' | 'speckle', ...elements: string[]): string {
  return `<g filter="url(#${filter})">${elements.join('')}</g>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}
