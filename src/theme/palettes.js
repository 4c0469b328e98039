// Paper and ink presets. They do not follow the light or dark theme.
export const PAGE_COLOURS = [
  {name: 'Cream', colour: '#FBF5E4'},
  {name: 'White', colour: '#FFFFFF'},
  {name: 'Sage', colour: '#DDE6D5'},
  {name: 'Mist', colour: '#E3EBF3'},
  {name: 'Night', colour: '#23272E'},
];

export const RULING_COLOURS = [
  {name: 'Sand', colour: '#DDD2B8'},
  {name: 'Sky', colour: '#B9CBE2'},
  {name: 'Rose', colour: '#E4BDB5'},
  {name: 'Grey', colour: '#C8C8C8'},
  {name: 'Moss', colour: '#BFD0B4'},
];

export const INK_COLOURS = [
  {name: 'Navy', colour: '#22304A'},
  {name: 'Black', colour: '#1D1B18'},
  {name: 'Sepia', colour: '#7A3B22'},
  {name: 'Forest', colour: '#2F5D46'},
  {name: 'Amber', colour: '#B4500A'},
  {name: 'Crimson', colour: '#A82334'},
  {name: 'Cobalt', colour: '#1F54B0'},
  {name: 'Plum', colour: '#63357A'},
];

export const HIGHLIGHTER_COLOURS = [
  {name: 'Yellow', colour: '#FFD84D'},
  {name: 'Peach', colour: '#FFB27D'},
  {name: 'Pink', colour: '#FF9DBB'},
  {name: 'Mint', colour: '#8FDCA4'},
  {name: 'Blue', colour: '#8CC8FF'},
  {name: 'Lilac', colour: '#C6A9F5'},
];

const PRESETS = [
  ...PAGE_COLOURS,
  ...RULING_COLOURS,
  ...INK_COLOURS,
  ...HIGHLIGHTER_COLOURS,
];

/** Returns the preset's name, or a description of a custom colour. */
export function getColourName(colour) {
  const preset = PRESETS.find(candidate => candidate.colour === colour);
  return preset?.name ?? `Colour ${colour}`;
}
