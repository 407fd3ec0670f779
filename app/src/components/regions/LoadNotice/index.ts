export { LoadNotice } from './LoadNotice';
