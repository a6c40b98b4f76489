import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  Dog,
  DogProfile,
  Event,
  FlagTargetType,
  Offer,
  OwnerCard,
  Place,
  Point,
  Ticket,
} from '@wagabout/contract';
import type { Venue } from './events/event-draft';
import type { RulingCase } from './staff/ruling-case';

export type TabRoutes = Record<'Nearby' | 'Map' | 'Events' | 'Alerts' | 'More', undefined>;

export type InboxSegment = 'messages' | 'activity';

export interface EventEditorParams {
  /** The event to edit, or else the one to host again. */
  event?: Event;
  copyOf?: Event;
  /** What a new event starts with. */
  invitee?: OwnerCard;
  placeId?: string;
  official?: boolean;
  /** What a picker has just handed back. */
  picked?: { venue?: Venue; invitees?: OwnerCard[] };
}

/** Every screen of a signed-in owner, with what it is opened with. */
export type Routes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;

  // Dogs
  MyDogs: undefined;
  DogEditor: { dog: Dog } | undefined;
  /** `fromList` shows at once, and with no network, until the profile itself has loaded. */
  DogProfile: { dogId: string; fromList?: { data: DogProfile; updatedAt: number } };

  // Chat
  Inbox: { segment?: InboxSegment } | undefined;
  Chat: { conversationId: string };
  PhotoViewer: { photoKey: string };

  // Safety
  BlockedOwners: undefined;
  FlagEditor: { targetType: FlagTargetType; targetId: string; conversationId?: string };

  // Places
  PlaceDetail: { placeId: string };
  PlaceEditor: { placeId?: string; near?: Point } | undefined;
  SuggestEdit: { place: Place };

  // Events
  EventDetail: { eventId: string };
  EventEditor: EventEditorParams | undefined;
  EventGuests: { eventId: string };
  AnnouncementEditor: { eventId: string };
  InviteMore: { eventId: string };
  InviteePicker: { eventId?: string; invitees: OwnerCard[] };
  VenuePicker: { venue: Venue | null };
  VenueAddress: { venue: Venue | null };

  // Partners
  Partner: { partnerId: string };
  PartnerEditor: { partnerId: string };
  OrganizerEvents: undefined;

  // Lost and found
  ReportDetail: { reportId: string };
  ReportEditor: undefined;

  // News, offers and support
  News: undefined;
  Offers: undefined;
  StaffOffers: undefined;
  OfferEditor: { offer: Offer } | undefined;
  Support: undefined;
  StaffTickets: undefined;
  TicketReply: { ticket: Ticket };

  // Account
  AboutYou: undefined;
  FirstDog: undefined;
  Suspended: undefined;
  ProfileEditor: undefined;
  Settings: undefined;

  // Staff
  Staff: undefined;
  Moderation: undefined;
  RulingEditor: RulingCase;
  SuspendedOwners: undefined;
  StaffActions: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
