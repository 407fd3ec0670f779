export { TemperatureInputLines } from './TemperatureInputLines';
