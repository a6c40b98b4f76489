import type { Partner } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/app/use-services';
import { space } from '@/theme/tokens';

const LOGO_SIZE = 96;

export function PartnerHeader({ partner }: { partner: Partner }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const { logoKey, description, website } = partner;
  return (
    <>
      <View style={styles.identity}>
        {logoKey ? (
          <Photo photoKey={logoKey} style={styles.logo} />
        ) : (
          <IconDisc icon="ribbon-outline" tone="official" size={LOGO_SIZE} />
        )}
        <Text role="heading" variant="title" centered>
          {partner.name}
        </Text>
        <Pill
          label={partner.isOperator ? t('partners.operator') : t('partners.charity')}
          tone="official"
          icon="ribbon"
        />
        {description ? (
          <Text color="muted" centered>
            {description}
          </Text>
        ) : null}
      </View>
      {website ? (
        <Button
          label={t('partners.visitWebsite')}
          variant="secondary"
          icon="open-outline"
          onPress={() => links.openInBrowser(website)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.sm },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: space.xl },
});
