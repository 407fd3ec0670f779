export { SizeFilter } from './SizeFilter';
