export { Temperature } from './Temperature';
