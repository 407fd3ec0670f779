export { ComplexRow } from './ComplexRow';
