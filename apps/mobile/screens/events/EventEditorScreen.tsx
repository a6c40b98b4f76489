import { EVENT_LIMITS } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AudienceFields } from '@/components/events/AudienceFields';
import { InviteesField } from '@/components/events/InviteesField';
import { WhenAndWhereFields } from '@/components/events/WhenAndWhereFields';
import { PhotoField } from '@/components/photos/PhotosField';
import { Banner } from '@/components/ui/Banner';
import { RowCard } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/forms/EditorScreen';
import { LinkField, ParagraphField, TextField } from '@/components/ui/forms/TextField';
import { UnloadedScreen } from '@/components/ui/ReadStates';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/account/use-account';
import { useMyDogs } from '@/hooks/dogs/use-my-dogs';
import { useEventEditor } from '@/hooks/events/use-event-editor';
import type { EventEditorParams, ScreenProps } from '@/lib/routes';

function purposeOf(params: EventEditorParams): 'edit' | 'again' | 'official' | 'create' {
  if (params.event) return 'edit';
  if (params.copyOf) return 'again';
  return params.official ? 'official' : 'create';
}

function EventEditor({ params }: { params: EventEditorParams }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const editor = useEventEditor(params);
  const { control } = editor.form;
  const official = useWatch({ control, name: 'official' });
  const name = (params.event ?? params.copyOf ?? account).partnerName;

  return (
    <EditorScreen title={t(`events.editor.titles.${purposeOf(params)}`)} editor={editor}>
      {official && name !== null && (
        <Banner
          icon="ribbon-outline"
          tone="official"
          message={t('events.editor.publishedAs', { name })}
        />
      )}
      <RowCard>
        <TextField
          control={control}
          name="title"
          label={t('events.editor.title')}
          placeholder={t('events.editor.titlePlaceholder')}
          wide
        />
        <ParagraphField
          control={control}
          name="description"
          label={t('events.editor.description')}
          placeholder={t('events.editor.description')}
          limit={EVENT_LIMITS.description}
        />
        {official && (
          <LinkField
            control={control}
            name="link"
            label={t('events.editor.link')}
            placeholder={t('events.editor.linkPlaceholder')}
          />
        )}
      </RowCard>
      <WhenAndWhereFields editor={editor} />
      <AudienceFields control={control} />
      {official && (
        <Section title={t('events.editor.cover')}>
          <PhotoField control={control} name="coverKey" wide />
        </Section>
      )}
      <InviteesField control={control} eventId={params.event?.id} isCopy={Boolean(params.copyOf)} />
    </EditorScreen>
  );
}

export function EventEditorScreen({
  route: { params = {} },
}: ScreenProps<'EventEditor'>): ReactNode {
  const dogs = useMyDogs();
  // A play date's title names the host's dog.
  if (params.invitee && !dogs.data && !dogs.error) return <UnloadedScreen read={dogs} />;
  return <EventEditor params={params} />;
}
