export { QuietDay } from './QuietDay';
