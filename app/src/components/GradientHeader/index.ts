export { GradientHeader } from './GradientHeader';
