export { DeviceBanners } from './DeviceBanners';
