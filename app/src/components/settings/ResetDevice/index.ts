export { ResetDevice } from './ResetDevice';
