export { PricePlot } from './PricePlot';
