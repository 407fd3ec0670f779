import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { useCoverScreen } from '../SheetHost';
import { Text } from '../Text';
import { useStyles } from './styles';

const TALLEST_SHARE = 0.88;

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /** False for a tall sheet whose content scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

/** Lies over the bottom of the app. Android's back button closes it. */
export function Sheet({
  visible,
  title,
  onClose,
  scroll = true,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // In points: on iOS, Paper nests two views, which breaks flex and percentages.
  const height = TALLEST_SHARE * useWindowDimensions().height;
  useCoverScreen(visible);

  // A tapped push may open another screen, which the sheet would cover.
  const navigation = useContext(NavigationContext);
  useEffect(
    () =>
      visible ? navigation?.addListener('blur', () => onClose()) : undefined,
    [navigation, onClose, visible],
  );

  const [wasOpened, setWasOpened] = useState(visible);
  if (visible && !wasOpened) setWasOpened(true);
  if (!wasOpened) return null;

  return (
    <Portal>
      <Modal
        visible={visible}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.wrapper}
        contentContainerStyle={[
          styles.sheet,
          scroll ? { maxHeight: height } : { height },
        ]}>
        <SafeAreaView
          role="dialog"
          aria-modal
          aria-label={title}
          edges={['bottom']}
          style={styles.dialog}>
          <View style={styles.titleLine}>
            <Text role="heading" variant="section" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {scroll ? (
            <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </SafeAreaView>
      </Modal>
    </Portal>
  );
}
