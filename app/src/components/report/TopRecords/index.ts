export { TopRecords } from './TopRecords';
