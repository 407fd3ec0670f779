export { RecentDeals } from './RecentDeals';
