export { ContractRow } from './ContractRow';
