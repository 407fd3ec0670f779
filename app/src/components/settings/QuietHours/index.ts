export { QuietHours } from './QuietHours';
