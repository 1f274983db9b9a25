function defineGradient(id: string, direction: 'down' | 'right', colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const end = direction === 'down' ? 'x2="0" y2="1"' : 'x2="1" y2="0"';
  return `<linearGradient id="${id}" ${end}>${stops.join('')}</linearGradient>`;
}

function defineBlur(id: string, radius: number): string {
  return `<filter id="${id}" x="-.25" y="-.25" width="1.5" height="1.5" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${radius}"/></filter>`;
}

export const SCENE_DEFINITIONS = [
  defineGradient('shade-down', 'down', ['#1a140c00', '#1a140c40']),
  defineGradient('shade-up', 'down', ['#1a140c55', '#1a140c00']),
  defineGradient('daylight', 'right', ['#ffffff38', '#8c8a8608', '#1a140c30']),
  defineGradient('sky', 'down', ['#8fbde6', '#eef5f8']),
  defineGradient('metal', 'right', ['#7d858b', '#e9edef', '#c3c9cd', '#9aa2a8', '#5f676d']),
  '<radialGradient id="vignette" r=".78"><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".38"/></radialGradient>',
  defineBlur('soft', 4),
  defineBlur('diffuse', 12),
].join('');
