import { without } from 'es-toolkit/array/without';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/photos/Avatar';
import { RowCard } from '@/components/ui/Card';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useStack } from '@/hooks/app/use-stack';
import type { EventEditor } from '@/hooks/events/use-event-editor';

interface Props {
  control: EventEditor['form']['control'];
  /** The event being edited, whose guests stay as they are. */
  eventId?: string;
  isCopy: boolean;
}

export function InviteesField({ control, eventId, isCopy }: Props): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const { value: invitees, onChange } = useController({ control, name: 'invitees' }).field;
  const { value: sameGuests, onChange: setSameGuests } = useController({
    control,
    name: 'sameGuests',
  }).field;

  return (
    <Section title={eventId ? t('events.invitees.sectionMore') : t('events.invitees.section')}>
      {isCopy && (
        <RowCard>
          <SwitchRow
            title={t('events.editor.sameGuests')}
            detail={t('events.editor.sameGuestsDetail')}
            value={sameGuests}
            onChange={setSameGuests}
          />
        </RowCard>
      )}
      {!sameGuests && (
        <RowCard>
          {invitees.map((invitee) => (
            <Row
              key={invitee.id}
              leading={<Avatar photoKey={invitee.dog?.photoKey} />}
              title={invitee.displayName}
              detail={invitee.dog?.name}
              trailing={
                <RoundButton
                  icon="close-circle"
                  label={t('events.invitees.remove', { name: invitee.displayName })}
                  onPress={() => onChange(without(invitees, invitee))}
                />
              }
            />
          ))}
          <Row
            icon="person-add-outline"
            title={t('events.invitees.title')}
            onPress={() => stack.navigate('InviteePicker', { eventId, invitees })}
          />
        </RowCard>
      )}
    </Section>
  );
}
