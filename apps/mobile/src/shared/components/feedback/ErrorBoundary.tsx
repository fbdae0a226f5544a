import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../ui/Button';
import { EmptyState } from './EmptyState';

function RecoveryView({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow px-4 py-12">
      <EmptyState
        icon="warning-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button icon="refresh" label={t('common.crash.restart')} onPress={onRestart} />
      </EmptyState>
    </ScrollView>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** After a render error, offers to mount its children again from their initial state. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryView onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
