export { SyncStamp } from './SyncStamp';
