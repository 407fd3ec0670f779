import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AboveKeyboard } from '../components/AboveKeyboard';
import { RegionList } from '../components/regions/RegionList';
import { SearchField } from '../components/regions/SearchField';
import { SearchResults } from '../components/regions/SearchResults';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

export function RegionsScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('common.tabs.Regions')} />}>
      <SearchField isEmpty={text === ''} onChange={setText} />
      <AboveKeyboard>
        {text.trim() ? (
          <SearchResults text={text} />
        ) : (
          <RegionList provinceCode={null} />
        )}
      </AboveKeyboard>
    </Screen>
  );
}
