import type { Conversation } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Input } from '@/components/ui/Input';
import { RoundButton } from '@/components/ui/RoundButton';
import { BottomBar, useBottomBarSlack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDraft, useOutbox } from '@/hooks/chat/use-outbox';
import { usePhotoPicker } from '@/hooks/photos/use-photo-picker';
import { usePalette } from '@/theme/palette';
import { size, space } from '@/theme/tokens';

const PHOTOS_AT_ONCE = 6;

export function Composer({
  conversation: { id, canSend },
}: {
  conversation: Pick<Conversation, 'id' | 'canSend'>;
}): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().fill;
  const slack = useBottomBarSlack();
  const pickPhotos = usePhotoPicker();
  const outbox = useOutbox();
  const draft = useDraft(id);

  async function sendPhotos(): Promise<void> {
    // Each photo shows its own progress, so the button is free again at once.
    void outbox.sendPhotos(id, await pickPhotos(PHOTOS_AT_ONCE));
  }

  if (!canSend && !draft.text) {
    return (
      <BottomBar>
        <Text variant="secondary" color="muted" centered>
          {t('chat.closed')}
        </Text>
      </BottomBar>
    );
  }
  const problem = canSend ? draft.problem : t('chat.closed');
  return (
    <KeyboardStickyView offset={{ opened: slack }}>
      <BottomBar>
        {problem ? (
          <Text role="alert" aria-live="polite" variant="caption" color="danger" centered>
            {problem}
          </Text>
        ) : null}
        <View style={styles.controls}>
          <RoundButton
            icon="image-outline"
            label={t('chat.composer.addPhoto')}
            disabled={!canSend}
            onPress={sendPhotos}
          />
          <Input
            label={t('chat.composer.label')}
            placeholder={t('chat.composer.label')}
            multiline
            value={draft.text}
            onChangeText={(text) => outbox.setDraft(id, { text })}
            style={[styles.input, { backgroundColor }]}
          />
          <RoundButton
            icon="arrow-up"
            label={t('common.send')}
            primary
            disabled={!canSend || !draft.text.trim()}
            onPress={() => outbox.sendDraft(id)}
          />
        </View>
      </BottomBar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, marginLeft: -space.sm },
  input: {
    flex: 1,
    minHeight: size.touch,
    maxHeight: size.touch * 3,
    paddingHorizontal: space.lg,
    paddingVertical: 11,
    borderRadius: size.touch / 2,
  },
});
