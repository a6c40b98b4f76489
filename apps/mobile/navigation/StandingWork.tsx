import { useLocationSync } from '@/hooks/account/use-location-sync';
import { useLiveChats } from '@/hooks/chat/use-live-chats';
import { useWagUpdates } from '@/hooks/dogs/use-wag-updates';
import { useLiveEvents } from '@/hooks/events/use-live-events';
import { useArrivals } from '@/hooks/notifications/use-arrivals';
import { useLiveActivity } from '@/hooks/notifications/use-live-activity';
import { usePushDelivery } from '@/hooks/notifications/use-push-delivery';
import { usePushRegistration } from '@/hooks/notifications/use-push-registration';
import { usePlacesAroundOwner } from '@/hooks/places/use-saved-places';
import { useSocketConnection } from '@/hooks/server/use-socket-connection';

/** What runs behind every screen once an owner is Home. A component, so it re-renders no tab. */
export function StandingWork(): null {
  useLocationSync();
  useSocketConnection();
  useLiveChats();
  usePlacesAroundOwner({ keepFresh: true });
  useLiveEvents();
  useWagUpdates();
  useArrivals();
  useLiveActivity();
  usePushDelivery();
  usePushRegistration();
  return null;
}
