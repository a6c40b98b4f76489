import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Button } from '@/components/ui/Button';
import { FormBody } from '@/components/ui/forms/EditorScreen';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { EditorStatus } from '@/hooks/forms/use-editor';
import { size } from '@/theme/tokens';
import { OnboardingBar } from './OnboardingBar';

/** The button rides on the keyboard, and a field's suggestions must show above both. */
const ROOM_ABOVE_KEYBOARD = 4.5 * size.row;

interface Props {
  step: number;
  title: string;
  submitLabel: string;
  editor: EditorStatus;
  children: ReactNode;
}

export function OnboardingStep({ step, title, submitLabel, editor, children }: Props): ReactNode {
  return (
    <Screen>
      <OnboardingBar step={step} />
      <FormBody editor={editor} roomAboveKeyboard={ROOM_ABOVE_KEYBOARD}>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        {children}
      </FormBody>
      <KeyboardStickyView>
        <BottomBar>
          <Button label={submitLabel} onPress={editor.submit} />
        </BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}
