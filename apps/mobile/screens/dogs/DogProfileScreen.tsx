import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DogFacts } from '@/components/dogs/DogFacts';
import { DogGallery } from '@/components/dogs/DogGallery';
import { WagButton } from '@/components/dogs/WagButton';
import { Button, ButtonRow } from '@/components/ui/Button';
import { MenuButton } from '@/components/ui/MenuButton';
import { StaleBanner, UnloadedScreen } from '@/components/ui/ReadStates';
import { RoundButton } from '@/components/ui/RoundButton';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useDogProfile } from '@/hooks/dogs/use-dog-profile';
import type { ScreenProps } from '@/lib/routes';

export function DogProfileScreen({ navigation, route }: ScreenProps<'DogProfile'>): ReactNode {
  const { t } = useTranslation();
  const { read, isOwn, isMatch, message, invite, openMenu } = useDogProfile(route.params);
  const dog = read.data;
  if (!dog) return <UnloadedScreen read={read} />;

  return (
    <Screen>
      <ScrollBody hero={<DogGallery key={dog.photoKeys.join()} dog={dog} />}>
        <StaleBanner read={read} />
        <DogFacts dog={isOwn ? { ...dog, distanceKm: null } : dog} isMatch={isMatch} />
      </ScrollBody>
      <TopBar floating>
        {isOwn ? (
          <RoundButton
            icon="pencil"
            label={t('myDogs.edit')}
            floating
            onPress={() => navigation.navigate('DogEditor', { dog })}
          />
        ) : (
          <MenuButton floating onPress={() => openMenu(dog)} />
        )}
      </TopBar>
      {!isOwn && (
        <BottomBar>
          <ButtonRow>
            <WagButton dog={dog} />
            <Button
              label={t('dogs.profile.message')}
              icon="chatbubble-outline"
              variant="secondary"
              onPress={() => message(dog)}
            />
          </ButtonRow>
          <Button
            label={t('dogs.profile.invite')}
            icon="calendar-outline"
            variant="secondary"
            onPress={() => invite(dog)}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
