export { DayDealRow } from './DayDealRow';
