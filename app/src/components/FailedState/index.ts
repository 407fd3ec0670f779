export { FailedState } from './FailedState';
