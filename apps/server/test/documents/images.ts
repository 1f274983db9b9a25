import sharp from 'sharp';

export function createSolidImage(background, width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createSolidPhoto(background, width, height) {
  return createSolidImage(background, width, height).jpeg().toBuffer();
}

export async function readStrongestChannel(image) {
  const means = (await image.stats()).channels.map((channel) => channel.mean);
  return ['red', 'green', 'blue'][means.indexOf(Math.max(...means))];
}

/** As `#RRGGBB`. */
export async function readPixel(imageBytes, left, top) {
  const pixel = await sharp(imageBytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return `#${pixel.toString('hex').toUpperCase()}`;
}
