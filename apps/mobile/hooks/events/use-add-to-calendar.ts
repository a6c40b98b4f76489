import { eventEndpoints } from '@wagabout/contract';
import { Platform } from 'react-native';
import { useServices } from '@/hooks/app/use-services';
import { useSession } from '@/hooks/app/use-session';

/** Returns a function that hands the event's calendar file to the phone's calendar app. */
export function useAddToCalendar(eventId: string): () => Promise<void> {
  const { api } = useSession();
  const { links, sharing } = useServices();
  const request = { params: { id: eventId } };

  async function openFile(): Promise<void> {
    const bytes = await api.download(eventEndpoints.calendar, request);
    await sharing.openFile({ name: 'event.ics', mimeType: 'text/calendar', bytes });
  }

  // On iOS neither the share sheet nor Quick Look can add a calendar file, and in-app Safari can.
  async function openInSafari(): Promise<void> {
    const { url } = await api.call(eventEndpoints.calendarLink, request);
    await links.openInBrowser(url);
  }

  return () => (Platform.OS === 'ios' ? openInSafari() : openFile());
}
