export { ProvinceRows } from './ProvinceRows';
