export { UnderlineToggle } from './UnderlineToggle';
