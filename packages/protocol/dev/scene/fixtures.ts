import {
  applyFilter,
  drawEllipse,
  drawRect,
  fillPath,
  getIrregularOutline,
  getNoise,
  repeatShape,
  strokePath,
} from './shapes';

const PLANK_COLORS = ['#a8794a', '#b58757', '#9d6e41', '#ae7f4f', '#ba8e5f'];

export function drawWall(color: string): string {
  return drawRect(0, 0, 600, 800, color) + drawRect(0, 0, 600, 800, 'url(#daylight)');
}

/** A baseboard, and planks in perspective from `top` to the bottom edge. */
export function drawWoodFloor(top: number): string {
  const spread = (800 - 250) / (top - 250);
  const planks = repeatShape(16, (index) => {
    const offset = (index - 8) * 40;
    const outline = `M${300 + offset} ${top}h40L${300 + (offset + 40) * spread} 800H${300 + offset * spread}Z`;
    return (
      fillPath(outline, PLANK_COLORS[(index * 3) % PLANK_COLORS.length]!) +
      strokePath(outline, '#4a2e1480', 1)
    );
  });
  const grain = repeatShape(90, (index) => {
    const offset = ((index * index * 37) % 600) - 300;
    return strokePath(`M${300 + offset} ${top}L${300 + offset * spread} 800`, '#4a2e141c', 1);
  });
  return [
    planks,
    grain,
    drawRect(0, top, 600, 70, 'url(#shade-up)'),
    drawRect(0, top - 34, 600, 34, '#efece5'),
    drawRect(0, top - 27, 600, 2, '#0002'),
    drawRect(0, top - 34, 600, 34, 'url(#shade-down)'),
  ].join('');
}

export function drawTiles(top: number, rowCount: number, width: number, height: number): string {
  return repeatShape(rowCount, (row) => {
    const y = top + row * height;
    const joints = repeatShape(
      Math.ceil(600 / width) + 1,
      (column) => `M${(column - (row % 2) / 2) * width} ${y}v${height}`,
    );
    return strokePath(`M0 ${y + 2}h600`, '#fff8', 1.5) + strokePath(`M0 ${y}h600${joints}`, '#59636650', 1.6);
  });
}

/** A recessed door or cabinet panel. */
export function drawPanel(x: number, y: number, width: number, height: number): string {
  return [
    drawRect(x, y, width, height, '#0000000e'),
    strokePath(`M${x} ${y + height}V${y}h${width}`, '#0004', 2.5),
    strokePath(`M${x} ${y + height}h${width}V${y}`, '#fff6', 2),
  ].join('');
}

/** 200 wide and 260 high. */
export function drawWindow(x: number, y: number): string {
  const parts = [
    applyFilter('soft', drawRect(-6, 0, 222, 284, '#0004')),
    drawRect(0, 0, 200, 260, 'url(#sky)'),
    fillPath('M96 260V176l52-34 52 30v88Z', '#b7a79c'),
    applyFilter('soft', drawEllipse(50, 190, 44, 52, '#86a56e'), drawEllipse(110, 238, 86, 22, '#658a57')),
    fillPath('M-12-12v284h224V-12ZM6 6h188v248H6Z', '#f6f4ef'),
    strokePath('M6 254V6h188v248Z', '#0003', 2),
    drawRect(97, 4, 6, 252, '#eeebe4'),
    drawRect(4, 124, 192, 11, '#e6e3dc'),
    drawRect(-22, 264, 244, 13, '#fbfaf7', 2),
  ];
  return `<g transform="translate(${x} ${y})">${parts.join('')}</g>`;
}

export function drawOutlet(x: number, y: number): string {
  return [
    drawRect(x + 2, y + 2, 28, 44, '#0003', 3),
    drawRect(x, y, 28, 44, '#f4f2ec', 3),
    strokePath(`M${x + 11} ${y + 10}v6m6-6v6m-6 12v6m6-6v6`, '#444', 1.6),
  ].join('');
}

/** Nested tide marks, as left by a leak that dried several times. */
export function drawWaterStain(x: number, y: number, radiusX: number, radiusY: number): string {
  return repeatShape(3, (index) => {
    const outline = getIrregularOutline(x, y, radiusX * (1 - index * 0.31), radiusY * (1 - index * 0.31));
    return (
      fillPath(outline, '#a8712c2c') +
      strokePath(outline, '#8a551c18', 7) +
      strokePath(outline, '#6b3f1248', 1.5)
    );
  });
}

export function drawMold(x: number, y: number, radiusX: number, radiusY: number): string {
  const spots = repeatShape(420, (index) => {
    const distance = getNoise(x + index);
    const radius = 0.7 + 5 * getNoise(y + index) ** 2 * (1.2 - distance);
    const spotX = Math.round(x + Math.cos(index) * distance * radiusX);
    const spotY = Math.round(y + Math.sin(index) * distance * radiusY);
    return drawEllipse(spotX, spotY, radius, radius, '#262d1a78');
  });
  return applyFilter('diffuse', drawEllipse(x, y, radiusX * 0.8, radiusY * 0.8, '#4d553050')) + spots;
}

export function drawCrack(mainPath: string, branchPaths: string): string {
  return [
    strokePath(mainPath, '#ffffff60', 7),
    strokePath(mainPath, '#2b241d', 3),
    strokePath(branchPaths, '#2b241dc0', 1.2),
  ].join('');
}
