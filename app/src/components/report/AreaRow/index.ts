export { AreaRow } from './AreaRow';
