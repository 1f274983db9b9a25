function defineGradient(id: string, direction: 'down' | 'right', colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const end = direction === 'down' ? 'x2="0" y2="1"' : 'x2="1" y2="0"';
  return `<linearGradient id="${id}" ${end}>${stops.join('')}</linearGradient>`;
}

function defineFilter(id: string, primitives: string): string {
  return `<filter id="${id}" x="-.25" y="-.25" width="1.5" height="1.5" color-interpolation-filters="sRGB">${primitives}</filter>`;
}

export const SCENE_DEFINITIONS = [
  defineGradient('shade-down', 'down', ['#1a140c00', '#1a140c40']),
  defineGradient('shade-up', 'down', ['#1a140c55', '#1a140c00']),
  defineGradient('daylight', 'right', ['#ffffff38', '#8c8a8608', '#1a140c30']),
  defineGradient('sky', 'down', ['#8fbde6', '#eef5f8']),
  defineGradient('metal', 'right', ['#7d858b', '#e9edef', '#c3c9cd', '#9aa2a8', '#5f676d']),
  '<radialGradient id="vignette" r=".78"><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".38"/></radialGradient>',
  '<radialGradient id="stain"><stop stop-color="#a8712c30"/><stop offset=".88" stop-color="#a06a2848"/><stop offset=".97" stop-color="#6b3f12a0"/><stop offset="1" stop-color="#6b3f1200"/></radialGradient>',
  defineFilter('soft', '<feGaussianBlur stdDeviation="4"/>'),
  defineFilter('diffuse', '<feGaussianBlur stdDeviation="12"/>'),
  defineFilter(
    'rough',
    '<feTurbulence type="fractalNoise" baseFrequency=".02" numOctaves="3" seed="7"/><feDisplacementMap in="SourceGraphic" scale="52" xChannelSelector="R" yChannelSelector="G"/>',
  ),
  defineFilter(
    'speckle',
    '<feGaussianBlur stdDeviation="14" result="area"/><feTurbulence type="fractalNoise" baseFrequency=".13" numOctaves="2"/><feComponentTransfer><feFuncA type="linear" slope="6" intercept="-2.6"/></feComponentTransfer><feComposite in="area" operator="in"/>',
  ),
].join('');
