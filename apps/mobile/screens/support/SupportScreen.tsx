import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { TicketCard } from '@/components/support/TicketCard';
import { TicketForm } from '@/components/support/TicketForm';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useSupport } from '@/hooks/support/use-support';

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const { tickets, formKey, onSent } = useSupport();

  return (
    <Screen>
      <TopBar title={t('support.title')} />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <PagedList
          read={tickets}
          header={<TicketForm key={formKey} onSent={onSent} />}
          headingOf={() => t('support.yours')}
          hasOwnCard={() => true}
          renderItem={(ticket) => <TicketCard ticket={ticket} />}
          empty={
            <Text variant="secondary" color="muted" centered>
              {t('support.empty')}
            </Text>
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
