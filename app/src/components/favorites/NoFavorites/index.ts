export { NoFavorites } from './NoFavorites';
