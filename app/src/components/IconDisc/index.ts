export { IconDisc } from './IconDisc';
