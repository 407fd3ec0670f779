export { TouchMarker } from './TouchMarker';
