import { useState, type ReactElement } from 'react';

import { LIST_TEMPLATES } from '../../constants/listTemplates';
import type { ListTemplate } from '../../constants/templates/defineItems';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { completeOnboarding } from '../../services/onboarding/completeOnboarding';
import { PermissionsStep } from './PermissionsStep';
import { TemplateStep } from './TemplateStep';

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const [template, setTemplate] = useState<ListTemplate | null>(LIST_TEMPLATES[0] ?? null);
  const [isTemplateConfirmed, setIsTemplateConfirmed] = useState(false);
  // A restored backup brings its own lists and sets `isOnboarded`, which leaves only the permissions.
  const hasLists = useSettings().data?.isOnboarded ?? false;
  const completion = useServiceMutation(completeOnboarding, {
    onSuccess: () => navigation.reset({ routes: [{ name: 'Tabs' }] }),
  });
  const canGoBack = isTemplateConfirmed && !hasLists;
  const showTemplates = (): void => setIsTemplateConfirmed(false);
  useBackButton(showTemplates, useIsScreenFocused() && canGoBack);

  if (isTemplateConfirmed || hasLists) {
    return (
      <PermissionsStep
        onBack={canGoBack ? showTemplates : undefined}
        onFinish={() => completion.mutate(hasLists ? null : template)}
        isFinishing={completion.isPending}
      />
    );
  }
  return (
    <TemplateStep
      template={template}
      onChange={setTemplate}
      onContinue={() => setIsTemplateConfirmed(true)}
      onRestore={() => navigation.navigate('RestoreBackup')}
    />
  );
}
