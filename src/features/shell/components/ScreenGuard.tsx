import { Redirect } from 'expo-router';
import { Component, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/display/EmptyState';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { LOG_TAGS } from '@/db/tags';
import { appStore, useStored } from '@/store/appStore';
import { openProfile } from '@/store/profile/profileLifecycle';
import { queryCache } from '@/store/queries/queryCache';
import { useFormat } from '@/store/selectors';

type Trouble = 'otherTab' | 'tooNew' | 'failed' | 'screen';

function TroublePage({ trouble, onRetry }: { trouble: Trouble; onRetry?: () => void }) {
  const { t } = useFormat();
  return (
    <Page tab={trouble !== 'screen'} title={t('app.name')}>
      <ScrollArea>
        <EmptyState
          icon={trouble === 'otherTab' ? 'copy-outline' : 'warning-outline'}
          title={t(`trouble.${trouble}.title`)}
          text={t(`trouble.${trouble}.text`)}
        >
          {onRetry && <ActionButton label={t('common.retry')} onPress={onRetry} />}
        </EmptyState>
      </ScrollArea>
    </Page>
  );
}

class FailureBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  private retry = () => {
    appStore.dispatch(queryCache.util.invalidateTags(LOG_TAGS));
    this.setState({ failed: false });
  };

  override render() {
    return this.state.failed ? <TroublePage trouble="screen" onRetry={this.retry} /> : this.props.children;
  }
}

/** Stands around every screen: it sends a new user to the first screen, and explains what can't be shown. */
export function ScreenGuard({ routeName, children }: { routeName: string; children: ReactNode }) {
  const needsLog = !/^(\(auth\)|privacy)/.test(routeName);
  const profileKey = useStored((state) => state.account.profileKey);
  const status = useStored((state) => state.runtime.logStatus);
  if (needsLog && !profileKey) return <Redirect href="/welcome" />;
  // The tab bar is drawn while the log opens; each tab has its own guard.
  if (needsLog && status === 'opening' && routeName !== '(tabs)') return null;
  if (profileKey && status !== 'open' && status !== 'opening') {
    return (
      <TroublePage trouble={status} onRetry={status === 'failed' ? () => void openProfile(profileKey) : undefined} />
    );
  }
  return <FailureBoundary>{children}</FailureBoundary>;
}
