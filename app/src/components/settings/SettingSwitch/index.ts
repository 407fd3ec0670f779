export { SettingSwitch } from './SettingSwitch';
