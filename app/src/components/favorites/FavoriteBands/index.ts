export { FavoriteBands } from './FavoriteBands';
