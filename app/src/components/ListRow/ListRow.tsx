import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../styles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Shown after the title. */
  tags?: ReactNode;
  /** Text, which may nest more <Text>. */
  subtitle?: ReactNode;
  /** A line below the rest, as wide as the row. */
  footnote?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  tags,
  subtitle,
  footnote,
  leading,
  trailing,
  chevron,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.columns}>
        <View style={styles.main}>
          <View style={styles.titleLine}>
            <Text variant="strong" color={titleColor} style={styles.title}>
              {title}
            </Text>
            {tags}
          </View>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {footnote ? (
          <Text variant="caption" color="muted" style={styles.footnote}>
            {footnote}
          </Text>
        ) : null}
      </View>
      {chevron && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}
