export { AlertRow } from './AlertRow';
