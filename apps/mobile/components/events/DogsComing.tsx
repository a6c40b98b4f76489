import type { Dog, Event } from '@wagabout/contract';
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/photos/Avatar';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Row } from '@/components/ui/Row';
import { useMyDogs } from '@/hooks/dogs/use-my-dogs';
import type { RsvpControls } from '@/hooks/events/use-rsvp';

interface SheetProps {
  dogs: Dog[];
  coming: Dog[];
  rsvp: RsvpControls;
}

function DogsSheet({ dogs, coming, rsvp }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const [dogIds, setDogIds] = useState(coming.map((dog) => dog.id));
  return (
    <Sheet title={t('events.rsvp.whichDogs')} onClose={() => rsvp.setIsChoosingDogs(false)}>
      <RowCard>
        {dogs.map((dog) => (
          <CheckRow
            key={dog.id}
            leading={<Avatar photoKey={dog.photoKeys[0]} />}
            title={dog.name}
            detail={dog.visible ? dog.breed : t('events.rsvp.hiddenDog')}
            checked={dogIds.includes(dog.id)}
            onPress={() => setDogIds(xor(dogIds, [dog.id]))}
          />
        ))}
      </RowCard>
      <Button label={t('common.done')} onPress={() => rsvp.bring(dogIds)} />
    </Sheet>
  );
}

/** Which of their dogs the owner is bringing, and the way to change it. */
export function DogsComing({ event, rsvp }: { event: Event; rsvp: RsvpControls }): ReactNode {
  const { t } = useTranslation();
  const dogs = useMyDogs().data;
  if (!dogs?.length) return null;

  const coming = dogs.filter((dog) => event.rsvp?.dogIds.includes(dog.id));
  return (
    <>
      <RowCard>
        <Row
          icon="paw-outline"
          title={t('events.rsvp.bringing')}
          value={coming.map((dog) => dog.name).join(', ') || t('events.rsvp.noDogs')}
          onPress={() => rsvp.setIsChoosingDogs(true)}
        />
      </RowCard>
      {rsvp.isChoosingDogs && <DogsSheet dogs={dogs} coming={coming} rsvp={rsvp} />}
    </>
  );
}
