import type { ReactNode } from 'react';
import { ProfileEditorScreen } from '@/screens/account/ProfileEditorScreen';
import { SettingsScreen } from '@/screens/account/SettingsScreen';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { InboxScreen } from '@/screens/chat/InboxScreen';
import { PhotoViewerScreen } from '@/screens/chat/PhotoViewerScreen';
import { DogEditorScreen } from '@/screens/dogs/DogEditorScreen';
import { DogProfileScreen } from '@/screens/dogs/DogProfileScreen';
import { MyDogsScreen } from '@/screens/dogs/MyDogsScreen';
import { AnnouncementEditorScreen } from '@/screens/events/AnnouncementEditorScreen';
import { EventDetailScreen } from '@/screens/events/EventDetailScreen';
import { EventEditorScreen } from '@/screens/events/EventEditorScreen';
import { EventGuestsScreen } from '@/screens/events/EventGuestsScreen';
import { InviteePickerScreen } from '@/screens/events/InviteePickerScreen';
import { InviteMoreScreen } from '@/screens/events/InviteMoreScreen';
import { VenueAddressScreen } from '@/screens/events/VenueAddressScreen';
import { VenuePickerScreen } from '@/screens/events/VenuePickerScreen';
import { NewsScreen } from '@/screens/news/NewsScreen';
import { OfferEditorScreen } from '@/screens/offers/OfferEditorScreen';
import { OffersScreen } from '@/screens/offers/OffersScreen';
import { StaffOffersScreen } from '@/screens/offers/StaffOffersScreen';
import { OrganizerEventsScreen } from '@/screens/partners/OrganizerEventsScreen';
import { PartnerEditorScreen } from '@/screens/partners/PartnerEditorScreen';
import { PartnerScreen } from '@/screens/partners/PartnerScreen';
import { PlaceDetailScreen } from '@/screens/places/PlaceDetailScreen';
import { PlaceEditorScreen } from '@/screens/places/PlaceEditorScreen';
import { SuggestEditScreen } from '@/screens/places/SuggestEditScreen';
import { ReportDetailScreen } from '@/screens/reports/ReportDetailScreen';
import { ReportEditorScreen } from '@/screens/reports/ReportEditorScreen';
import { BlockedOwnersScreen } from '@/screens/safety/BlockedOwnersScreen';
import { FlagEditorScreen } from '@/screens/safety/FlagEditorScreen';
import { ModerationScreen } from '@/screens/staff/ModerationScreen';
import { RulingEditorScreen } from '@/screens/staff/RulingEditorScreen';
import { StaffActionsScreen } from '@/screens/staff/StaffActionsScreen';
import { StaffScreen } from '@/screens/staff/StaffScreen';
import { SuspendedOwnersScreen } from '@/screens/staff/SuspendedOwnersScreen';
import { StaffTicketsScreen } from '@/screens/support/StaffTicketsScreen';
import { SupportScreen } from '@/screens/support/SupportScreen';
import { TicketReplyScreen } from '@/screens/support/TicketReplyScreen';
import { HomeTabs } from './HomeTabs';
import { EDITOR, PUSHED, Stack } from './stack';

/** Every screen of an owner who has finished onboarding. */
export function OwnerStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={PUSHED}>
      <Stack.Screen name="Home" component={HomeTabs} />

      {/* Dogs */}
      <Stack.Screen name="MyDogs" component={MyDogsScreen} />
      <Stack.Screen name="DogProfile" component={DogProfileScreen} />

      {/* Chat */}
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen
        name="Chat"
        component={ChatScreen}
        getId={({ params }) => params.conversationId}
      />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade' }}
      />

      {/* Safety */}
      <Stack.Screen name="BlockedOwners" component={BlockedOwnersScreen} />

      {/* Places */}
      <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />

      {/* Events */}
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="EventGuests" component={EventGuestsScreen} />
      <Stack.Screen name="InviteMore" component={InviteMoreScreen} />
      <Stack.Screen name="InviteePicker" component={InviteePickerScreen} />
      <Stack.Screen name="VenuePicker" component={VenuePickerScreen} />

      {/* Partners */}
      <Stack.Screen name="Partner" component={PartnerScreen} />
      <Stack.Screen name="OrganizerEvents" component={OrganizerEventsScreen} />

      {/* Lost and found */}
      <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />

      {/* News, offers and support */}
      <Stack.Screen name="News" component={NewsScreen} />
      <Stack.Screen name="Offers" component={OffersScreen} />
      <Stack.Screen name="StaffOffers" component={StaffOffersScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="StaffTickets" component={StaffTicketsScreen} />

      {/* Account */}
      <Stack.Screen name="Settings" component={SettingsScreen} />

      {/* Staff */}
      <Stack.Screen name="Staff" component={StaffScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
      <Stack.Screen name="SuspendedOwners" component={SuspendedOwnersScreen} />
      <Stack.Screen name="StaffActions" component={StaffActionsScreen} />

      {/* The editors, in the same order */}
      <Stack.Group screenOptions={EDITOR}>
        <Stack.Screen name="DogEditor" component={DogEditorScreen} />
        <Stack.Screen name="FlagEditor" component={FlagEditorScreen} />
        <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
        <Stack.Screen name="SuggestEdit" component={SuggestEditScreen} />
        <Stack.Screen name="EventEditor" component={EventEditorScreen} />
        <Stack.Screen name="AnnouncementEditor" component={AnnouncementEditorScreen} />
        <Stack.Screen name="VenueAddress" component={VenueAddressScreen} />
        <Stack.Screen name="PartnerEditor" component={PartnerEditorScreen} />
        <Stack.Screen name="ReportEditor" component={ReportEditorScreen} />
        <Stack.Screen name="OfferEditor" component={OfferEditorScreen} />
        <Stack.Screen name="TicketReply" component={TicketReplyScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="RulingEditor" component={RulingEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
