import type { DogProfile } from '@wagabout/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApproximateLocationBanner } from '@/components/account/ApproximateLocationBanner';
import { RadiusSheet } from '@/components/account/RadiusSheet';
import { InboxButton } from '@/components/chat/InboxButton';
import { DogRow } from '@/components/dogs/DogRow';
import { MatchCards } from '@/components/dogs/MatchCards';
import { NearbyFilters } from '@/components/dogs/NearbyFilters';
import { NoDogsNearby } from '@/components/dogs/NoDogsNearby';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LargeTitleBar } from '@/components/ui/TopBar';
import { useStack } from '@/hooks/app/use-stack';
import { useNearby } from '@/hooks/dogs/use-nearby';

export function NearbyScreen(): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const nearby = useNearby();
  const { dogs, matches } = nearby;
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);
  const chooseRadius = (): void => setIsChoosingRadius(true);

  function openDog(dog: DogProfile, updatedAt: number): void {
    stack.navigate('DogProfile', { dogId: dog.id, fromList: { data: dog, updatedAt } });
  }

  return (
    <Screen>
      <LargeTitleBar title={t('common.tabs.Nearby')}>
        <InboxButton />
      </LargeTitleBar>
      <PagedList
        read={dogs}
        header={
          <>
            <ApproximateLocationBanner />
            {matches.data && matches.data.length > 0 && (
              <>
                <Text role="heading" variant="heading">
                  {t('dogs.nearby.matches')}
                </Text>
                <MatchCards dogs={matches.data} onOpen={(dog) => openDog(dog, matches.updatedAt)} />
                <Text role="heading" variant="heading">
                  {t('dogs.nearby.heading')}
                </Text>
              </>
            )}
            <NearbyFilters nearby={nearby} onChooseRadius={chooseRadius} />
          </>
        }
        renderItem={(dog) => <DogRow dog={dog} onPress={() => openDog(dog, dogs.updatedAt)} />}
        empty={<NoDogsNearby nearby={nearby} onChooseRadius={chooseRadius} />}
      />
      {isChoosingRadius && <RadiusSheet onClose={() => setIsChoosingRadius(false)} />}
    </Screen>
  );
}
