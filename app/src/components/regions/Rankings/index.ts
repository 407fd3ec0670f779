export { type Ranking, Rankings } from './Rankings';
