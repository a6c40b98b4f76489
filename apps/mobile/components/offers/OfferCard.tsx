import type { Offer } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useCopy } from '@/hooks/app/use-copy';
import { useHasLargeText } from '@/hooks/app/use-has-large-text';
import { useServices } from '@/hooks/app/use-services';
import { formatDate, formatTimeOfDay, joinDetails } from '@/lib/format';
import { usePalette } from '@/theme/palette';
import { radius, size, space } from '@/theme/tokens';

function CopyableCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const hasLargeText = useHasLargeText();
  const { brandSoft: backgroundColor, brand: borderColor } = usePalette();

  return (
    <Tappable
      aria-label={t('offers.copyCode', { code })}
      onPress={() => copy(code, t('offers.copied'))}
      style={[styles.coupon, { backgroundColor, borderColor }]}
    >
      <Text variant="strong" style={styles.code}>
        {code}
      </Text>
      <Icon name="copy-outline" color="brand" size={18} />
      {!hasLargeText && (
        <Text variant="secondaryStrong" color="brand">
          {t('common.copy')}
        </Text>
      )}
    </Tappable>
  );
}

export function OfferCard({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const { code, link, endsAt } = offer;
  const expiry = t('offers.expires', { date: formatDate(endsAt), time: formatTimeOfDay(endsAt) });
  return (
    <Card>
      <Text variant="heading">{offer.title}</Text>
      <Text variant="secondary">{offer.body}</Text>
      <Text variant="caption" color="muted">
        {joinDetails(offer.partnerName, expiry)}
      </Text>
      {code !== null && <CopyableCode code={code} />}
      {link !== null && (
        <Button
          label={t('offers.open')}
          icon="open-outline"
          variant="secondary"
          onPress={() => links.openInBrowser(link)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  coupon: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  code: { flex: 1, minWidth: 0, letterSpacing: 1 },
});
