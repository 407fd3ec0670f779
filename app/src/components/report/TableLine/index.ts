export { FIGURE_GROWTH, TableLine } from './TableLine';
