export { StatusBarSpace } from './StatusBarSpace';
