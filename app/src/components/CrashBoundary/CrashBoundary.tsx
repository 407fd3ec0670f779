import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton } from '../BackButton';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { styles } from './styles';

interface CrashBoundaryProps {
  /** For a stacked screen, whose own way back crashed with it. */
  back?: boolean;
  children: ReactNode;
}

interface CrashBoundaryState {
  crashed: boolean;
}

export class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  state = { crashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <View style={styles.header}>{this.props.back && <BackButton />}</View>
        <EmptyState
          icon="alert-circle-outline"
          tone="caution"
          title={t('common.crashed.title')}
          message={t('common.crashed.message')}
          action={{
            label: t('common.retry'),
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </Screen>
    );
  }
}
