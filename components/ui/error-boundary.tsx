import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { useTheme } from '@/hooks/use-theme';

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const { colors } = useTheme();

  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <ErrorState
        title="Something went wrong"
        message="Sorry about that. Let’s give it another go."
        onRetry={onRetry}
      />
    </ScrollView>
  );
}

type ErrorBoundaryProps = { onError: (error: Error) => void; children: ReactNode };

type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
