export { ComplexHero } from './ComplexHero';
