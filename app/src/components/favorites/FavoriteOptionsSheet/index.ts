export { FavoriteOptionsSheet } from './FavoriteOptionsSheet';
