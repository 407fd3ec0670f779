export { Rankings } from './Rankings';
