export { TemperatureSheet } from './TemperatureSheet';
