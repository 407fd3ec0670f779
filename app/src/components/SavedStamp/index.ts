export { SavedStamp } from './SavedStamp';
