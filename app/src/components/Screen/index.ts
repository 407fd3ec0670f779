export { Screen } from './Screen';
export { useScrollProps } from './useScrollProps';
