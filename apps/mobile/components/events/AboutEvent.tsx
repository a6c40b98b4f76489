import type { Event } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Wrap } from '@/components/ui/Wrap';
import { useServices } from '@/hooks/app/use-services';
import { shortLink } from '@/lib/events/event-facts';

export function AboutEvent({ event: { description, link } }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  if (!description && !link) return null;

  return (
    <Section title={t('events.detail.about')}>
      <Card>
        {description ? <Text selectable>{description}</Text> : null}
        {link ? (
          <Wrap>
            <TextButton
              icon="open-outline"
              label={shortLink(link)}
              onPress={() => links.openInBrowser(link)}
            />
          </Wrap>
        ) : null}
      </Card>
    </Section>
  );
}
