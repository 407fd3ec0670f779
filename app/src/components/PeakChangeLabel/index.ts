export { PeakChangeLabel } from './PeakChangeLabel';
