import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MenuButton } from '@/components/ui/MenuButton';
import { Bar } from '@/components/ui/TopBar';
import { useAccount } from '@/hooks/account/use-account';
import { useDeleteAccount } from '@/hooks/account/use-delete-account';
import { useSignOut } from '@/hooks/account/use-sign-out';
import { useOverlays } from '@/hooks/app/use-overlays';
import { usePalette } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';

/** A progress bar, and a menu with Sign out and Delete account. */
export function OnboardingBar({ step }: { step: number }): ReactNode {
  const { t } = useTranslation();
  const { brand, hairline } = usePalette();
  const { showMenu } = useOverlays();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const steps = useAccount().role === 'owner' ? [1, 2] : [1];

  function openMenu(): Promise<void> {
    return showMenu(t('account.onboarding.menu'), [
      { label: t('account.signOut.action'), icon: 'log-out-outline', run: signOut },
      {
        label: t('account.remove.action'),
        icon: 'trash-outline',
        destructive: true,
        run: deleteAccount,
      },
    ]);
  }

  return (
    <Bar>
      <View
        accessible
        role="progressbar"
        aria-label={t('account.onboarding.progress', { step, steps: steps.length })}
        style={styles.progress}
      >
        {steps.map((each) => (
          <View
            key={each}
            style={[styles.segment, { backgroundColor: each <= step ? brand : hairline }]}
          />
        ))}
      </View>
      <MenuButton onPress={openMenu} />
    </Bar>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, flexDirection: 'row', gap: space.sm, marginRight: space.sm },
  segment: { flex: 1, height: space.xs, borderRadius: radius.round },
});
