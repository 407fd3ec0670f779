export { DayDeals } from './DayDeals';
