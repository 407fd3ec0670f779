export { NoAlerts } from './NoAlerts';
