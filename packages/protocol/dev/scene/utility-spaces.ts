import {
  drawCrack,
  drawMold,
  drawOutlet,
  drawPanel,
  drawTiles,
  drawWall,
  drawWaterStain,
  drawWindow,
  drawWoodFloor,
} from './fixtures';
import {
  applyFilter,
  drawEllipse,
  drawRect,
  fillPath,
  getIrregularOutline,
  repeatShape,
  strokePath,
} from './shapes';

export function drawKitchen(hasDamage: boolean): string[] {
  const damage = [
    drawRect(302, 474, 140, 196, '#2a2119'),
    strokePath('M330 480v70a20 20 0 0 0 40 0v-22h56', '#c9c6bc', 13),
    strokePath('M350 586v6m0 18v8m0 18v8', '#bcd9e8', 3),
    fillPath(getIrregularOutline(340, 738, 170, 34), '#2c1a0a60'),
    fillPath(getIrregularOutline(334, 736, 130, 22), '#cfe6f468'),
    drawWaterStain(236, 640, 66, 40),
    fillPath('M442 476l62 34-14 206-50-46Z', '#7f978f'),
    strokePath('M453 504l36 20-10 160-28-26Z', '#0004', 2),
  ];
  return [
    drawWall('#eceae3'),
    drawTiles(0, 15, 68, 30),
    drawWindow(200, 66),
    drawWoodFloor(700),
    repeatShape(2, (index) =>
      [
        drawRect(index * 450, 260, 150, 50, 'url(#shade-up)'),
        drawRect(index * 450, 0, 150, 260, '#748d85'),
        drawPanel(20 + index * 450, 10, 110, 228),
      ].join(''),
    ),
    drawOutlet(490, 340),
    drawRect(0, 460, 600, 240, '#2f3b38'),
    repeatShape(4, (index) =>
      [
        drawRect(12 + index * 145, 472, 141, 200, '#6d867e'),
        drawPanel(32 + index * 145, 492, 101, 160),
        drawRect((index % 2 ? 19 : 140) + index * 145, 496, 5, 48, '#d5b872', 2),
      ].join(''),
    ),
    drawRect(0, 418, 600, 32, '#d9d5cc'),
    drawRect(0, 448, 600, 18, '#f3f0e9'),
    drawRect(0, 466, 600, 26, 'url(#shade-up)'),
    fillPath('M204 424h192l16 21H188Z', 'url(#metal)'),
    strokePath('M300 422v-66a24 24 0 0 1 48 0v12M274 420v-16l-14-6', '#596168', 8),
    ...(hasDamage ? damage : []),
  ];
}

export function drawBathroom(hasDamage: boolean): string[] {
  const damage = [
    drawMold(210, 536, 210, 76),
    drawMold(50, 470, 84, 180),
    fillPath('M300 300h75v50h37v50h-74v-50h-38Z', '#8f877a'),
    repeatShape(6, (index) => strokePath(`M304 ${305 + index * 8}h67M342 ${355 + index * 8}h66`, '#0003', 2)),
    drawCrack('M300 322l-22-12-14-26-22-10', 'M264 284l4-26-12-18M375 312l22-20 4-22'),
  ];
  return [
    drawWall('#d6e4e6'),
    drawTiles(0, 12, 75, 50),
    strokePath('M176 406V156q0-36 44-36h22', '#0002', 10),
    strokePath('M168 400V150q0-36 44-36h22v16', '#8b949a', 9),
    drawEllipse(234, 138, 44, 10, 'url(#metal)'),
    drawRect(122, 392, 92, 20, 'url(#metal)', 9),
    drawRect(158, 406, 20, 44, 'url(#metal)', 6),
    ...(hasDamage ? damage : []),
    drawRect(0, 730, 600, 70, '#7d8284'),
    strokePath('M0 768h600M110 730l-30 70M240 730l-10 70M370 730l12 70M500 730l32 70', '#c5c8c6', 2),
    drawRect(0, 730, 600, 36, 'url(#shade-up)'),
    drawRect(0, 548, 600, 186, '#f3f4f2'),
    drawRect(24, 556, 560, 26, '#c7cdcd', 13),
    drawRect(0, 604, 600, 20, 'url(#shade-up)'),
    drawRect(0, 604, 600, 130, 'url(#shade-down)'),
    strokePath('M0 62h600', '#8b949a', 8),
    applyFilter('soft', drawRect(462, 80, 140, 610, '#0004')),
    repeatShape(8, (index) => drawRect(470 + index * 17, 68, 20, 620, index % 2 ? '#35597a' : '#466f94', 10)),
  ];
}

export function drawBasement(hasDamage: boolean): string[] {
  const damage = [
    fillPath('M0 500q40-14 90-2t110-4 90 2 120 0 100-4 90 6v110H0Z', '#3a301f60'),
    drawRect(0, 596, 600, 204, '#3d4842d8'),
    applyFilter('soft', drawRect(352, 680, 156, 96, '#c3c9cd48'), drawRect(84, 650, 150, 70, '#cfe4f440')),
    strokePath(
      'M318 680q112 40 224 0M290 700q140 52 280 0M60 742q70 10 150 0M110 770q80 10 170 0',
      '#dfe9e850',
      2,
    ),
  ];
  return [
    drawWall('#a5a49c'),
    drawTiles(70, 11, 110, 50),
    drawRect(0, 0, 600, 70, '#4b3622'),
    repeatShape(6, (index) => drawRect(20 + index * 108, 0, 26, 76, '#96724a')),
    drawRect(0, 70, 600, 90, 'url(#shade-up)'),
    drawRect(72, 138, 176, 96, '#dcdad2'),
    repeatShape(2, (index) => drawRect(81 + index * 82, 147, 76, 78, 'url(#sky)')),
    drawRect(0, 620, 600, 180, '#85827b'),
    drawRect(0, 620, 600, 70, 'url(#shade-up)'),
    applyFilter('diffuse', drawRect(366, 280, 176, 410, '#0007')),
    ...(hasDamage ? damage : []),
    strokePath('M384 270V108H0M476 270V130h124', '#a8623a', 9),
    drawRect(410, 60, 40, 210, 'url(#metal)'),
    fillPath('M346 280q84-44 168 0v388q-84 30-168 0Z', 'url(#metal)'),
    strokePath('M346 296q84-16 168 0M346 646q84 26 168 0', '#0004', 2),
    drawRect(392, 350, 66, 88, '#e8c93c'),
    strokePath('M400 364h50M400 378h34M400 402h50M400 412h50M400 422h28', '#332d14', 3),
    drawRect(406, 566, 48, 44, '#2e3236', 4),
    drawEllipse(430, 588, 11, 11, '#b5382c'),
    drawRect(76, 540, 160, 112, '#ad8554'),
    drawRect(96, 460, 116, 80, '#bf9764'),
    strokePath('M154 466v26M156 546v30', '#e2cfa6', 12),
    hasDamage ? fillPath('M76 606q30-16 56-4t52-4 52 2v52H76Z', '#3b2610a0') : '',
  ];
}
