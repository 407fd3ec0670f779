import { type Day, kstDay } from '@jipkkachi/core';
import { usePlatform } from './usePlatform';

/** Today in Korea, wherever the phone is. */
export const useToday = (): Day => kstDay(usePlatform().clock());
