export { DateStepper } from './DateStepper';
