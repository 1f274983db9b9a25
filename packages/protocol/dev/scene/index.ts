import { SCENE_DEFINITIONS } from './definitions';
import { drawBedroom, drawHallway, drawLivingRoom } from './living-spaces';
import { drawRect, getNoise } from './shapes';
import { drawBasement, drawBathroom, drawKitchen } from './utility-spaces';

const ROOMS = [
  { draw: drawLivingRoom, caption: 'Living room: water stain on the ceiling and wall' },
  { draw: drawKitchen, caption: 'Kitchen: leak under the sink, door off its hinge' },
  { draw: drawBedroom, caption: 'Bedroom: crack from the window to the floor' },
  { draw: drawBathroom, caption: 'Bathroom: mold and two missing tiles' },
  { draw: drawHallway, caption: 'Hallway: hole in the drywall' },
  { draw: drawBasement, caption: 'Basement: standing water at the heater' },
];

export const SCENE_SIZE = { width: 1200, height: 1600 };

/** The damage in each room, indexed by `seed % SCENE_CAPTIONS.length`. */
export const SCENE_CAPTIONS = ROOMS.map((room) => room.caption);

/** An SVG of a room. `seed`, a non-negative integer, selects the room and a slight tilt of the camera. */
export function drawScene({ seed, hasDamage = true }: { seed: number; hasDamage?: boolean }): string {
  const room = ROOMS[seed % ROOMS.length]!;
  const tiltDegrees = (getNoise(seed) * 2.8 - 1.4).toFixed(3);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_SIZE.width}" height="${SCENE_SIZE.height}" viewBox="0 0 600 800">`,
    `<defs>${SCENE_DEFINITIONS}</defs>`,
    `<g transform="translate(300 400) rotate(${tiltDegrees}) scale(1.04) translate(-300 -400)">`,
    ...room.draw(hasDamage),
    '</g>',
    drawRect(0, 0, 600, 800, 'url(#vignette)'),
    '</svg>',
  ].join('');
}
