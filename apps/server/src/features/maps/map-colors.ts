export const MAP_COLORS = {
  land: '#FBFCFD',
  water: '#C9DEF2',
  shore: '#7FA6CC',
  town: '#E6ECF3',
  park: '#E2F1E7',
  building: '#D9E2EC',
  road: '#FFFFFF',
  roadCasing: '#A9BCD0',
  minorBorder: '#B4C4D5',
} as const;
