import { MODERATION_LIMITS } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { FormBody } from '@/components/ui/forms/EditorScreen';
import { ParagraphField } from '@/components/ui/forms/TextField';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TopBar } from '@/components/ui/TopBar';
import { useRulingEditor } from '@/hooks/staff/use-ruling-editor';
import type { ScreenProps } from '@/lib/routes';
import { outcomeOf } from '@/lib/staff/ruling-case';

/** A removal cannot be undone, so a red button that names it stands in for an editor's ✓. */
export function RulingEditorScreen({ route }: ScreenProps<'RulingEditor'>): ReactNode {
  const { t } = useTranslation();
  const subject = route.params;
  const editor = useRulingEditor(subject);
  const { control } = editor.form;
  const { field: suspend } = useController({ control, name: 'suspend' });
  const { kind, name } = outcomeOf(subject, suspend.value);
  const title = t(`staff.ruling.${kind}.title`);
  const suspendable = 'flagged' in subject && subject.flagged.canSuspend && subject.flagged.author;

  return (
    <Screen>
      <TopBar title={title} exit="close" />
      <FormBody editor={editor}>
        <RowCard>
          <Row
            leading={<IconDisc icon="warning" tone="danger" />}
            title={name}
            strong
            detail={t(`staff.ruling.${kind}.effect`)}
          />
        </RowCard>
        <Section title={t('staff.ruling.reason')} note={t('staff.ruling.isAnonymous')}>
          <RowCard>
            <ParagraphField
              control={control}
              name="reason"
              label={t('staff.ruling.reason')}
              placeholder={t('staff.ruling.reasonPlaceholder')}
              limit={MODERATION_LIMITS.reason}
            />
          </RowCard>
        </Section>
        {suspendable && (
          <RowCard>
            <SwitchRow
              title={t('staff.ruling.suspend', { name: suspendable.displayName })}
              detail={t('staff.ruling.suspendDetail')}
              value={suspend.value === true}
              onChange={suspend.onChange}
            />
          </RowCard>
        )}
        <Button label={title} variant="danger" onPress={editor.submit} />
      </FormBody>
    </Screen>
  );
}
