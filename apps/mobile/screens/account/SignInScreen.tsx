import { pageEndpoints, type Endpoint } from '@wagabout/contract';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import icon from '@/assets/icon.png';
import { PortraitWall } from '@/components/account/PortraitWall';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSignIn } from '@/hooks/account/use-sign-in';
import { useServices } from '@/hooks/app/use-services';
import { radius, space } from '@/theme/tokens';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { signInProvider, links, serverUrl } = useServices();
  const { signIn, hasFailed } = useSignIn();

  const linkTo = ({ path }: Endpoint): ReactElement => (
    <Text
      role="link"
      variant="caption"
      color="brand"
      onPress={() => void links.openInBrowser(serverUrl + path)}
    />
  );

  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.page, { paddingTop: top, paddingBottom: bottom + space.md }]}
      >
        <PortraitWall />
        <View style={styles.words}>
          <Image source={icon} style={styles.icon} />
          <Text role="heading" variant="largeTitle" centered>
            {t('common.appName')}
          </Text>
          <Text color="muted" centered style={styles.tagline}>
            {t('signIn.tagline')}
          </Text>
          {hasFailed && (
            <Banner icon="alert-circle-outline" tone="danger" message={t('signIn.failed')} />
          )}
          <Button
            label={
              hasFailed
                ? t('common.tryAgain')
                : t('signIn.continue', { provider: signInProvider.name })
            }
            onPress={signIn}
          />
          <Text variant="caption" color="muted" centered>
            <Trans
              i18nKey="signIn.legal"
              components={{
                terms: linkTo(pageEndpoints.terms),
                privacy: linkTo(pageEndpoints.privacy),
              }}
            />
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.lg },
  words: { gap: space.md, paddingHorizontal: space.xl },
  icon: { width: 64, height: 64, borderRadius: radius.card, alignSelf: 'center' },
  tagline: { marginBottom: space.md },
});
