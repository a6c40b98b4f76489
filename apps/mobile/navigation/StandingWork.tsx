import { useLocationSync } from '@/hooks/account/use-location-sync';
import { useLiveChats } from '@/hooks/chat/use-live-chats';
import { useLiveWags } from '@/hooks/dogs/use-live-wags';
import { useLiveEvents } from '@/hooks/events/use-live-events';
import { useArrivals } from '@/hooks/notifications/use-arrivals';
import { useLiveActivity } from '@/hooks/notifications/use-live-activity';
import { usePushDelivery } from '@/hooks/notifications/use-push-delivery';
import { usePushRegistration } from '@/hooks/notifications/use-push-registration';
import { usePlacesAroundOwner } from '@/hooks/places/use-saved-places';
import { useSocketConnection } from '@/hooks/server/use-socket-connection';

/** What runs behind every screen once an owner is Home. A component, so it re-renders no tab. */
export function StandingWork(): null {
  // The socket, and the screens that it keeps current
  useSocketConnection();
  useLiveActivity();
  useLiveChats();
  useLiveEvents();
  useLiveWags();

  // Where the owner is
  useLocationSync();
  usePlacesAroundOwner({ keepFresh: true });

  // System notifications and links
  usePushRegistration();
  usePushDelivery();
  useArrivals();

  return null;
}
