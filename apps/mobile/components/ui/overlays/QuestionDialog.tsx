import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Question } from '@/stores/overlay-store';
import { usePalette } from '@/theme/palette';
import { space } from '@/theme/tokens';
import { Button, ButtonRow } from '../Button';
import { Text } from '../Text';
import { Layer } from './Layer';

interface Props extends Question {
  answer(confirmed: boolean): void;
}

export function QuestionDialog(props: Props): ReactNode {
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = props;
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Layer position="center" onClose={() => answer(false)}>
      <View role="alertdialog" style={[styles.dialog, { backgroundColor: palette.card }]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.fitted}
          contentContainerStyle={styles.words}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
        </ScrollView>
        <ButtonRow>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => answer(false)}
          />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
        </ButtonRow>
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 360,
    maxHeight: '88%',
    gap: space.md,
    padding: space.xl,
    borderRadius: space.xl,
  },
  fitted: { flexGrow: 0 },
  words: { gap: space.md },
});
