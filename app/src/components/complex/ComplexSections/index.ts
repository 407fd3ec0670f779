export { ComplexSections } from './ComplexSections';
