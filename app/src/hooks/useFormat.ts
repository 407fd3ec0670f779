import { useMemo } from 'react';
import { createFormat, type Format } from '../i18n/format';
import { usePlatform } from './usePlatform';
import { useToday } from './useToday';

export function useFormat(): Format {
  const { language } = usePlatform().device;
  const today = useToday();
  return useMemo(() => createFormat(language, today), [language, today]);
}
