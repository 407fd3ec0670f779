export { BandChoices } from './BandChoices';
