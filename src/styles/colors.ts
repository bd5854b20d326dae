const fixedColors = {
  button: '#2563EB',
  onButton: '#FFFFFF',
  switchOn: '#22B455',
  // Photos and the camera are shown on black in both appearances.
  media: '#000000',
  onMedia: '#FFFFFF',
  mediaControl: '#2B2F36',
  // The photo server pads a link's preview image with this color.
  previewPadding: '#172033',
  scrim: 'rgba(17, 24, 39, 0.72)',
};

export const lightColors = {
  ...fixedColors,
  background: '#EFF6FF',
  card: '#FFFFFF',
  input: '#F3F4F6',
  panel: '#DBEAFE',
  separator: '#E5E7EB',
  inactive: '#B6CDF0',
  keyboard: '#D1D5DB',
  text: '#111827',
  secondaryText: '#5B6472',
  primary: '#2563EB',
  warningBackground: '#FFF3CD',
  warning: '#7A5A04',
  successBackground: '#D1FAE5',
  success: '#047857',
  danger: '#DC2626',
  violet: '#7C3AED',
  cyan: '#0E7490',
  orange: '#B45309',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0B1220',
  card: '#172033',
  input: '#0F172A',
  panel: '#1C3468',
  separator: '#2A3550',
  inactive: '#33456B',
  keyboard: '#0B1220',
  text: '#F3F4F6',
  secondaryText: '#9CA3AF',
  primary: '#60A5FA',
  warningBackground: '#3A2E0B',
  warning: '#FCD34D',
  successBackground: '#0B3B2E',
  success: '#6EE7B7',
  danger: '#F87171',
  violet: '#A78BFA',
  cyan: '#22D3EE',
  orange: '#FDBA74',
};

const doorSceneColors = {
  frame: '#FFFFFF',
  panel: 'rgba(255, 255, 255, 0.16)',
  floor: 'rgba(60, 45, 20, 0.16)',
  knob: '#FCD34D',
  pot: '#C2673B',
  leaf: '#22A55A',
  darkLeaf: '#15803D',
  plate: '#1F2937',
};

export const doorColors = {
  blue: { ...doorSceneColors, wall: '#F0DFC2', door: '#1D4ED8' },
  sky: { ...doorSceneColors, wall: '#BFDBFE', door: '#2563EB' },
  slate: { ...doorSceneColors, wall: '#DAE0EA', door: '#334155' },
  green: { ...doorSceneColors, wall: '#F5D5C5', door: '#0F766E' },
};
