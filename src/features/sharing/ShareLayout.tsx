import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { useIsLandscape } from '../../ui/windowSizeHooks';
import { TripSummaryCard } from '../trips/TripSummaryCard';
import { IconNote } from './IconNote';
import { PanePair } from './PanePair';

interface ShareLayoutProps {
  trip: Trip;
  /** Shown above everything else, so that it is seen without scrolling. */
  notices?: ReactNode;
  actions: ReactNode;
  children: ReactNode;
}

/** The frame that every state of Share Trip has in common. */
export function ShareLayout({ trip, notices, actions, children }: ShareLayoutProps): ReactElement {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const privacyNote = <IconNote icon="eye-outline" text={translate('sharing.share.privacy')} />;
  return (
    <ScreenLayout
      title={translate('sharing.share.title')}
      onBack={navigation.goBack}
      footer={actions}
      isFullWidth={isLandscape}
    >
      <PanePair
        first={
          <>
            {notices}
            <TripSummaryCard trip={trip} />
            {isLandscape && privacyNote}
          </>
        }
        second={children}
      />
      {!isLandscape && privacyNote}
    </ScreenLayout>
  );
}
