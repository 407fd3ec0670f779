const lightColors = {
  background: '#F6F7F8',
  surface: '#FFFFFF',
  fill: '#EDEFF2',
  line: '#E7E8EC',
  /** The track of a switch that is off, and disabled icons. */
  faint: '#8F8D9B',
  ink: '#252233',
  muted: '#625F70',
  onInk: '#FFFFFF',
  up: '#C5223A',
  upSoft: '#FDE9EB',
  down: '#1A5CCC',
  downSoft: '#E6EEFC',
  accent: '#5B48BF',
  accentSoft: '#ECE9FD',
  mint: '#0E6B4C',
  mintSoft: '#DDF6EC',
  caution: '#7A4F00',
  cautionSoft: '#FFF2D2',
  chartDot: '#9287E0',
  /** A control that lies on the gradient header. */
  glass: 'rgba(255, 255, 255, 0.62)',
  tile: '#252233',
  onTile: '#A9F3A4',
  backdrop: 'rgba(20, 18, 30, 0.45)',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  dark: boolean;
  colors: Record<ColorName, string>;
  headerGradient: string[];
  gaugeGradient: string[];
  shadow: string;
}

const gaugeGradient = ['#3F7DF0', '#45CFB0', '#F7C948', '#E5384B'];

export const lightTheme: Theme = {
  dark: false,
  colors: lightColors,
  headerGradient: ['#D3CCFF', '#A0E6F3', '#9DF0CD', '#E0FA8E'],
  gaugeGradient,
  shadow: '0 4px 8px -2px rgba(37, 34, 51, 0.08)',
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    background: '#131219',
    surface: '#201E2A',
    fill: '#302E3D',
    line: '#343242',
    faint: '#737084',
    ink: '#F2F1F7',
    muted: '#ABA8BA',
    onInk: '#1A1823',
    up: '#FF8A94',
    upSoft: '#44222B',
    down: '#8AB6FF',
    downSoft: '#1E2D4A',
    accent: '#BDB2FF',
    accentSoft: '#322C57',
    mint: '#86E3BE',
    mintSoft: '#173A30',
    caution: '#F5CF7A',
    cautionSoft: '#3A2F14',
    chartDot: '#8D81E0',
    glass: 'rgba(255, 255, 255, 0.13)',
    tile: '#131219',
    onTile: '#A9F3A4',
    backdrop: 'rgba(0, 0, 0, 0.62)',
  },
  headerGradient: ['#352D69', '#17485C', '#145141', '#3D511B'],
  gaugeGradient,
  shadow: '0 4px 8px -2px rgba(0, 0, 0, 0.3)',
};
