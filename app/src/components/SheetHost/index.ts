export { SheetHost, useCoverScreen } from './SheetHost';
