export { PeakEvidence } from './PeakEvidence';
