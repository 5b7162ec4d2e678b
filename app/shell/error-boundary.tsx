import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { Button } from "@/packages/components/button";
import { EmptyState } from "@/packages/components/empty-state";
import { Screen } from "@/packages/components/screen";
import { useMessages } from "@/packages/hooks/use-messages";
import { commonCatalogue } from "@/packages/lib/i18n/common";

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const messages = useMessages(commonCatalogue);
  return (
    <Screen testID="crash-screen">
      <EmptyState
        icon="error-outline"
        title={messages.crashTitle}
        message={messages.crashMessage}
        testID="crash"
      >
        <Button label={messages.retry} testID="crash-retry" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  PropsWithChildren<{ onError: (error: unknown) => void }>,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
