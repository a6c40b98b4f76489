import { noop } from 'es-toolkit/function/noop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnboardingStep } from '@/components/account/OnboardingStep';
import { ProfileFormFields } from '@/components/account/ProfileFormFields';
import { useAccount } from '@/hooks/account/use-account';
import { useLocating } from '@/hooks/account/use-location';
import { useProfileEditor } from '@/hooks/account/use-profile-editor';

export function AboutYouScreen(): ReactNode {
  const { t } = useTranslation();
  const needsDog = useAccount().role === 'owner';
  // Nothing to do after saving: the navigator follows the account's onboarding step.
  const editor = useProfileEditor(noop);
  useLocating();

  return (
    <OnboardingStep
      step={1}
      title={t('account.onboarding.aboutYou')}
      submitLabel={needsDog ? t('account.onboarding.next') : t('account.onboarding.finish')}
      editor={editor}
    >
      <ProfileFormFields control={editor.form.control} />
    </OnboardingStep>
  );
}
