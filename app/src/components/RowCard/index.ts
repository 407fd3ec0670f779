export { RowCard } from './RowCard';
