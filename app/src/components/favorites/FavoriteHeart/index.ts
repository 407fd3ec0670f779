export { FavoriteHeart } from './FavoriteHeart';
