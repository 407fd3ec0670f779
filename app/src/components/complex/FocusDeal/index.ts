export { FocusDeal } from './FocusDeal';
