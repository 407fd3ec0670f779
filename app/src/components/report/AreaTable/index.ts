export { AreaTable } from './AreaTable';
