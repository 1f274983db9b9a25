import {
  drawCrack,
  drawOutlet,
  drawPanel,
  drawWall,
  drawWaterStain,
  drawWindow,
  drawWoodFloor,
} from './fixtures';
import { applyFilter, drawEllipse, drawRect, fillPath, repeatShape, strokePath } from './shapes';

export function drawLivingRoom(hasDamage: boolean): string[] {
  const damage = [
    drawWaterStain(400, 128, 155, 78),
    drawWaterStain(440, 240, 78, 125),
    strokePath('M408 300q4 60 0 112M446 340q-3 50 1 96M474 310q3 40 0 70', '#7a4c1c38', 5),
    fillPath('M372 104l26-14 34 6 14 16-22 14-38-4Z', '#7d6446'),
    fillPath('M372 104l12 18 20 3-14 20-16-16Z', '#f4efe3'),
  ];
  return [
    drawWall('#d9d3c5'),
    drawRect(0, 0, 600, 150, '#f1efe9'),
    drawRect(0, 0, 600, 150, 'url(#shade-down)'),
    drawRect(0, 150, 600, 16, '#f3f1eb'),
    drawRect(0, 166, 600, 22, 'url(#shade-up)'),
    drawWoodFloor(640),
    drawWindow(62, 236),
    drawOutlet(110, 548),
    applyFilter('soft', fillPath('M70 690h84l-6 96H30ZM164 690h84l30 96H162Z', '#fff3d448')),
    applyFilter('diffuse', drawRect(296, 540, 320, 168, '#0008')),
    strokePath('M326 670l-5 28M580 670l5 28', '#3d2817', 9),
    drawRect(310, 486, 310, 150, '#3f5a70', 20),
    repeatShape(2, (index) => drawRect(330 + index * 138, 498, 134, 100, '#4f6d85', 16)),
    drawRect(306, 620, 310, 54, '#364e62', 8),
    repeatShape(2, (index) => drawRect(326 + index * 142, 588, 139, 44, '#5b7a93', 13)),
    drawRect(288, 552, 44, 122, '#466278', 16),
    drawRect(288, 552, 330, 122, 'url(#shade-down)', 16),
    fillPath('M346 530q38 4 72-6-2 38 8 68-38-2-74 6 4-34-6-68Z', '#d2a44c'),
    ...(hasDamage ? damage : []),
  ];
}

export function drawBedroom(hasDamage: boolean): string[] {
  const damage = [
    fillPath('M404 318l20-20 30 6 22 26-6 30-30 12-28-20Z', '#e9e4d8'),
    fillPath('M413 321l14-15 23 5 18 22-5 22-22 9-22-16Z', '#9a8f7f'),
    drawCrack(
      'M294 168l20 14 6 22 24 12 10 30 22 10 8 28 26 20 14 28 24 18 6 34 22 20-2 30 24 26 8 38 20 24 4 40 14 30',
      'M344 216l26-6 18 10 30-8 16 6M454 384l-20 22 2 26-14 20M476 404l30 4 14 16 28 2M384 284l-16 22 4 20M506 498l-18 26 4 22',
    ),
    fillPath(
      'M470 676l14-6 9 8-13 5ZM510 690l9-5 8 6-9 4ZM446 696l8-3 4 5-9 2ZM532 668l7-3 5 5-8 2Z',
      '#e9e4d8',
    ),
  ];
  return [
    drawWall('#b9c7bd'),
    drawWoodFloor(656),
    drawWindow(82, 168),
    strokePath('M20 126h320', '#33302c', 6),
    repeatShape(6, (index) => drawRect(8 + index * 13, 120, 15, 490, index % 2 ? '#d5cab5' : '#e9e0cf', 7)),
    applyFilter('soft', drawRect(122, 496, 190, 134, '#0005')),
    strokePath('M126 600v62M290 596h22v66', '#a9a59c', 7),
    repeatShape(10, (index) => drawRect(116 + index * 18, 484, 15, 130, '#f1eee7', 7)),
    drawRect(116, 484, 177, 130, 'url(#shade-down)', 7),
    drawOutlet(396, 552),
    ...(hasDamage ? damage : []),
  ];
}

export function drawHallway(hasDamage: boolean): string[] {
  const damage = [
    strokePath('M394 372l-20-24-4-20M478 376l26-18 20 2M470 452l18 26-2 22M396 446l-22 18', '#4a403690', 1.3),
    fillPath('M384 384l18-24 30 4 20-10 32 22-2 26 12 20-18 36-32 2-18 10-34-22 2-26-14-16Z', '#f3eee3'),
    fillPath('M396 388l12-17 24 4 19-9 22 15-2 23 11 19-13 25-27 1-15 9-24-16 2-23-13-14Z', '#211b16'),
    fillPath('M451 366l22 15-2 23 11 19-13 25-18 1Z', '#6d5233'),
    fillPath('M403 442l24-18 15 25-15 9Z', '#bdb29f'),
    strokePath('M380 566q60-14 130-4M410 584q50-8 110 2', '#2b241d38', 4),
    fillPath('M410 702l26-10 16 14-24 9ZM470 694l12-5 8 8-13 4ZM386 690l8-3 4 5-9 2Z', '#ece6d9'),
  ];
  return [
    drawWall('#d8c9b0'),
    drawWoodFloor(676),
    applyFilter('soft', drawRect(44, 78, 290, 600, '#0005')),
    drawRect(36, 70, 290, 608, '#f3f1eb'),
    drawRect(57, 91, 248, 587, '#3c352d'),
    drawRect(60, 94, 242, 578, '#ebe8e0'),
    repeatShape(
      2,
      (index) => drawPanel(88 + index * 106, 128, 80, 240) + drawPanel(88 + index * 106, 446, 80, 186),
    ),
    drawRect(36, 70, 290, 608, 'url(#shade-down)'),
    drawEllipse(282, 412, 16, 16, '#0003'),
    drawEllipse(278, 406, 15, 15, 'url(#metal)'),
    drawRect(424, 144, 112, 136, '#0003'),
    drawRect(420, 140, 112, 136, '#3a2c20'),
    drawRect(426, 146, 100, 124, '#f5f2ea'),
    drawRect(440, 160, 72, 96, 'url(#sky)'),
    fillPath('M440 256v-30l22-30 16 22 12-12 22 28v22Z', '#5e7a78'),
    ...(hasDamage ? damage : []),
  ];
}
