export { showToast, Toasts } from './Toasts';
