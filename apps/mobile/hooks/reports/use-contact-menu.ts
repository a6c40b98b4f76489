import { useTranslation } from 'react-i18next';
import { useCopy } from '@/hooks/app/use-copy';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useServices } from '@/hooks/app/use-services';
import { findContactLinks } from '@/lib/reports/contact-links';

const ICONS = { call: 'call-outline', text: 'chatbox-outline', email: 'mail-outline' } as const;

/** Returns a function that offers to call, text, email or copy a report's contact text. */
export function useContactMenu(): (contactText: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showMenu } = useOverlays();
  const copy = useCopy();

  return (contactText) =>
    showMenu(t('reports.contact.title'), [
      ...findContactLinks(contactText).map(({ kind, to, url }) => ({
        label: t(`reports.contact.${kind}`, { to }),
        icon: ICONS[kind],
        run: () => links.openInOtherApp(url),
      })),
      {
        label: t('common.copy'),
        icon: 'copy-outline',
        run: () => copy(contactText, t('reports.contact.copied')),
      },
    ]);
}
