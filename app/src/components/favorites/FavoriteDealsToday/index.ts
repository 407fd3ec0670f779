export { FavoriteDealsToday } from './FavoriteDealsToday';
