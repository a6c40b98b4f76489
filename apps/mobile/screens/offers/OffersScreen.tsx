import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferCard } from '@/components/offers/OfferCard';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useRunningOffers } from '@/hooks/offers/use-offers';

export function OffersScreen(): ReactNode {
  const { t } = useTranslation();
  const offers = useRunningOffers();

  return (
    <Screen>
      <TopBar title={t('offers.title')} />
      <PagedList
        read={offers}
        hasOwnCard={() => true}
        renderItem={(offer) => <OfferCard offer={offer} />}
        empty={
          <BlankSlate
            art="pricetag-outline"
            title={t('offers.empty')}
            detail={t('offers.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}
