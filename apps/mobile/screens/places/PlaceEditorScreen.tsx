import type { ReactNode } from 'react';
import { PlaceForm } from '@/components/places/PlaceForm';
import { UnloadedScreen } from '@/components/ui/ReadStates';
import { usePlace } from '@/hooks/places/use-place';
import type { ScreenProps } from '@/lib/routes';

function ExistingPlaceForm({ placeId }: { placeId: string }): ReactNode {
  const place = usePlace(placeId);
  return place.data ? <PlaceForm place={place.data} /> : <UnloadedScreen read={place} />;
}

export function PlaceEditorScreen({ route }: ScreenProps<'PlaceEditor'>): ReactNode {
  const { placeId, near } = route.params ?? {};
  return placeId ? <ExistingPlaceForm placeId={placeId} /> : <PlaceForm near={near} />;
}
