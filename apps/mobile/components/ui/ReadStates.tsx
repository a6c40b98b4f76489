import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/hooks/app/use-is-online';
import type { Read } from '@/hooks/server/use-read';
import { isRefusal, messageOf } from '@/lib/api/api-error';
import { formatMoment } from '@/lib/format';
import { Banner } from './Banner';
import { BlankSlate } from './BlankSlate';
import { Button } from './Button';
import { Screen } from './Screen';
import { Spinner } from './Spinner';
import { TopBar } from './TopBar';

interface Props {
  read: Read<unknown>;
}

/** Stands in for a read that has no data: it is loading, or failed, or the phone is offline. */
export function Unloaded({ read: { error, refresh } }: Props): ReactNode {
  const { t } = useTranslation();
  if (!error) {
    return (
      <View style={styles.loading}>
        <Spinner />
      </View>
    );
  }
  if (isRefusal(error)) return <BlankSlate art="alert-circle-outline" title={error.message} />;
  return (
    <BlankSlate art="cloud-offline-outline" title={messageOf(error)}>
      <Button label={t('common.tryAgain')} variant="secondary" onPress={refresh} />
    </BlankSlate>
  );
}

/** What a pushed screen returns while the record that it shows has not loaded. */
export function UnloadedScreen({ read }: Props): ReactNode {
  return (
    <Screen>
      <TopBar />
      <Unloaded read={read} />
    </Screen>
  );
}

/** Says how old the data on screen is, when it could not be refreshed. */
export function StaleBanner({ read: { data, error, updatedAt, refresh } }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!error || data === undefined) return null;

  const when = formatMoment(updatedAt);
  return (
    <Banner
      icon="cloud-offline-outline"
      message={isOnline ? t('common.stale.failed', { when }) : t('common.stale.offline', { when })}
      action={isOnline ? { label: t('common.tryAgain'), onPress: refresh } : undefined}
    />
  );
}

const styles = StyleSheet.create({
  loading: { paddingVertical: 96 },
});
