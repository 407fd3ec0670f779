export { RegionRow } from './RegionRow';
