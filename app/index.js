import Config from 'react-native-config';
import { createPhonePlatform } from './src/phone/createPhonePlatform';
import { registerApp } from './src/phone/registerApp';
import { releaseApiUrl } from './src/phone/releaseApiUrl';

registerApp(createPhonePlatform(releaseApiUrl(Config.API_URL)));
