export { TableFigure } from './TableFigure';
