import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useManagedOffers } from '@/hooks/offers/use-offers';
import { formatDate } from '@/lib/format';
import type { ScreenProps } from '@/lib/routes';

const STATUS_TONES = { scheduled: 'notice', running: 'brand', ended: undefined } as const;

export function StaffOffersScreen({ navigation }: ScreenProps<'StaffOffers'>): ReactNode {
  const { t } = useTranslation();
  const offers = useManagedOffers();
  const addOffer = (): void => navigation.navigate('OfferEditor');

  return (
    <Screen>
      <TopBar title={t('offers.staff.title')}>
        <RoundButton icon="add" label={t('offers.staff.add')} primary onPress={addOffer} />
      </TopBar>
      <PagedList
        read={offers}
        renderItem={(offer) => (
          <Row
            title={offer.title}
            strong
            detail={t('offers.staff.detail', {
              partner: offer.partnerName,
              start: formatDate(offer.startsAt),
              end: formatDate(offer.endsAt),
            })}
            trailing={false}
            aside={
              <Pill label={t(`offers.status.${offer.status}`)} tone={STATUS_TONES[offer.status]} />
            }
            onPress={() => navigation.navigate('OfferEditor', { offer })}
          />
        )}
        empty={
          <BlankSlate art="pricetag-outline" title={t('offers.staff.empty')}>
            <Button label={t('offers.staff.add')} icon="add" onPress={addOffer} />
          </BlankSlate>
        }
      />
    </Screen>
  );
}
