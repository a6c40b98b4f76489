import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnboardingStep } from '@/components/account/OnboardingStep';
import { DogFormFields } from '@/components/dogs/DogFormFields';
import { Text } from '@/components/ui/Text';
import { useSetAccount } from '@/hooks/account/use-account';
import { useDogEditor } from '@/hooks/dogs/use-dog-editor';

export function FirstDogScreen(): ReactNode {
  const { t } = useTranslation();
  const setAccount = useSetAccount();
  const editor = useDogEditor(undefined, () => setAccount({ onboardingStep: 'done' }));

  return (
    <OnboardingStep
      step={2}
      title={t('myDogs.addFirst')}
      submitLabel={t('account.onboarding.finish')}
      editor={editor}
    >
      <Text color="muted">{t('account.onboarding.aboutDog')}</Text>
      <DogFormFields control={editor.form.control} />
    </OnboardingStep>
  );
}
