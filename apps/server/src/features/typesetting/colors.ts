/** The light palette of LOOK.md, for the PDF and the map. */
export const COLORS = {
  band: '#0B3157',
  onBand: '#FFFFFF',
  onBandMuted: '#B9D2EC',
  background: '#F3F7FB',
  surface: '#FFFFFF',
  text: '#0C2238',
  textMuted: '#48617A',
  rule: '#C5D4E3',
  ruleStrong: '#6C87A3',
  accent: '#0F4C8F',
  pass: '#11683A',
  passSurface: '#E2F4E9',
  caution: '#7F4E00',
  cautionSurface: '#FFF2D4',
  fail: '#B01E1E',
  failSurface: '#FDE9E7',
} as const;
