import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { EditorStatus } from '@/hooks/forms/use-editor';
import { MarksContext, useFirstMark } from '@/hooks/forms/use-first-mark';
import { size, space } from '@/theme/tokens';
import { Banner } from '../Banner';
import { RoundButton } from '../RoundButton';
import { Column, Screen } from '../Screen';
import { TopBar } from '../TopBar';

/** Room under the field being typed in, for its error or its suggestions. */
const ROOM_ABOVE_KEYBOARD = 2 * size.row;

interface Props {
  editor: EditorStatus;
  children: ReactNode;
}

/** Fields that scroll clear of the keyboard, under the reason why the last save failed. */
export function FormBody({
  editor,
  roomAboveKeyboard = ROOM_ABOVE_KEYBOARD,
  children,
}: Props & { roomAboveKeyboard?: number }): ReactNode {
  const { scrollRef, contentRef, marks, onLayout } = useFirstMark(editor.submitCount);
  return (
    <>
      {editor.problem !== null && (
        <View style={styles.problem}>
          <Banner icon="alert-circle-outline" tone="danger" message={editor.problem} />
        </View>
      )}
      <KeyboardAwareScrollView
        ref={scrollRef}
        onLayout={onLayout}
        bottomOffset={roomAboveKeyboard}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View ref={contentRef}>
          <MarksContext value={marks}>
            <Column>{children}</Column>
          </MarksContext>
        </View>
      </KeyboardAwareScrollView>
    </>
  );
}

interface EditorScreenProps extends Props {
  title: string;
  /** What a screen reader calls the ✓, when that is not Save. */
  submitLabel?: string;
}

/** A create or edit screen, with its round ✕ and ✓. */
export function EditorScreen({
  title,
  submitLabel,
  editor,
  children,
}: EditorScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={title} exit="close">
        <RoundButton
          icon="checkmark"
          label={submitLabel ?? t('common.save')}
          primary
          onPress={editor.submit}
        />
      </TopBar>
      <FormBody editor={editor}>{children}</FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
