export { PriceHistory } from './PriceHistory';
