import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/photos/Avatar';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useMyDogs } from '@/hooks/dogs/use-my-dogs';
import type { ScreenProps } from '@/lib/routes';
import { portraits } from '@/theme/portraits';

export function MyDogsScreen({ navigation }: ScreenProps<'MyDogs'>): ReactNode {
  const { t } = useTranslation();
  const dogs = useMyDogs();
  const addDog = (): void => navigation.navigate('DogEditor');

  return (
    <Screen>
      <TopBar title={t('myDogs.title')}>
        <RoundButton icon="add" label={t('myDogs.add')} primary onPress={addDog} />
      </TopBar>
      <PagedList
        read={dogs}
        renderItem={(dog) => (
          <Row
            leading={<Avatar photoKey={dog.photoKeys[0]} size={56} />}
            title={dog.name}
            strong
            detail={dog.breed}
            value={dog.visible ? undefined : t('myDogs.hidden')}
            onPress={() => navigation.navigate('DogEditor', { dog })}
          />
        )}
        empty={
          <BlankSlate art={portraits.beagle} title={t('myDogs.empty')}>
            <Button label={t('myDogs.addFirst')} icon="add" onPress={addDog} />
          </BlankSlate>
        }
      />
    </Screen>
  );
}
