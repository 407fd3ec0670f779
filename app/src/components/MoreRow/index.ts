export { MoreRow } from './MoreRow';
