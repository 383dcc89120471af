import { AppProviders } from './components/AppProviders';
import { ErrorBoundary, ErrorScreen } from './components/ui/ErrorBoundary';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { Runtime } from './runtime/createRuntime';
import { NewerFormatError } from './storage/document';

function AppContent() {
  const { isLoading, error, retryStartup } = useStartup();
  if (isLoading) return null;
  if (error) {
    return (
      <ErrorScreen
        cause={error instanceof NewerFormatError ? 'newerData' : 'loadFailed'}
        onRetry={retryStartup}
      />
    );
  }
  return <RootNavigator />;
}

export function App({ runtime }: { runtime: Runtime }) {
  return (
    <AppProviders runtime={runtime}>
      <ErrorBoundary>
        <AppContent />
      </ErrorBoundary>
    </AppProviders>
  );
}
