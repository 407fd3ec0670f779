export { DealRow } from './DealRow';
