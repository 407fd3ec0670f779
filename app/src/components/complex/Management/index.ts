export { Management } from './Management';
