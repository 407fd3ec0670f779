export { RegionList } from './RegionList';
