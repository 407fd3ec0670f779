export { DealTags } from './DealTags';
