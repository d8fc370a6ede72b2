import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales/i18n';
import type { CrashReporter } from '../../services/Services';
import { spacing } from '../../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.screen}>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t('common.crashed.title')}
          message={t('common.crashed.message')}
        >
          <Button
            label={t('common.retry')}
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.edge },
});
