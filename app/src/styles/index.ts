export type { ColorName } from './palettes';
export { makeStyles, useTheme } from './theme';
export * from './tokens';
