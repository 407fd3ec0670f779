export { RegionChoices } from './RegionChoices';
