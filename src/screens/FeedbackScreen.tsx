import type { ReactElement } from 'react';

import { FeedbackOptions } from '../features/settings/FeedbackOptions';
import { translate } from '../i18n/translate';
import type { RouteProps } from '../navigation/routes';
import { ScreenLayout } from '../ui/ScreenLayout';

export function FeedbackScreen({ navigation }: RouteProps<'Feedback'>): ReactElement {
  return (
    <ScreenLayout title={translate('settings.feedback.title')} onBack={navigation.goBack}>
      <FeedbackOptions />
    </ScreenLayout>
  );
}
