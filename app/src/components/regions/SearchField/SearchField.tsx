import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../../styles';
import { Icon } from '../../Icon';
import { IconButton } from '../../IconButton';
import { useStyles } from './styles';

interface SearchFieldProps {
  isEmpty: boolean;
  onChange(text: string): void;
}

/** Uncontrolled: writing a value back would cut a Hangul syllable short. */
export function SearchField({
  isEmpty,
  onChange,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const input = useRef<TextInput>(null);

  function clear() {
    input.current?.clear();
    input.current?.focus();
    onChange('');
  }

  return (
    <View style={styles.field}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={t('regions.search.label')}
        placeholder={t('regions.search.placeholder')}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.lens}>
        <Icon name="magnify" color="muted" />
      </View>
      {!isEmpty && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            color="muted"
            size={20}
            label={t('regions.search.clear')}
            onPress={clear}
          />
        </View>
      )}
    </View>
  );
}
