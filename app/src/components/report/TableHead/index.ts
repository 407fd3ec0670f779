export { TableHead } from './TableHead';
