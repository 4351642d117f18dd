import { Fragment, type ReactElement } from 'react';

import { AppIdentity } from '../features/settings/AppIdentity';
import { translate } from '../i18n/translate';
import type { RouteProps } from '../navigation/routes';
import { ControlRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { ScreenLayout } from '../ui/ScreenLayout';
import { SectionHeading } from '../ui/SectionHeading';

const SECTIONS = [
  {
    headingKey: 'privacyHeading',
    rows: [
      { key: 'privacy.device', icon: 'cellphone-lock' },
      { key: 'privacy.share', icon: 'share-variant-outline' },
      { key: 'privacy.receive', icon: 'shield-check-outline' },
      { key: 'privacy.export', icon: 'tray-arrow-up' },
    ],
  },
  {
    headingKey: 'creditsHeading',
    rows: [
      { key: 'credits.coastline', icon: 'map-outline' },
      { key: 'credits.lakes', icon: 'waves' },
      { key: 'credits.places', icon: 'map-marker-outline' },
      { key: 'credits.fonts', icon: 'format-font' },
    ],
  },
] as const;

export function AboutScreen({ navigation }: RouteProps<'About'>): ReactElement {
  return (
    <ScreenLayout title={translate('settings.about.title')} onBack={navigation.goBack}>
      <AppIdentity />
      <Notice
        tone="fair"
        icon="alert-outline"
        title={translate('settings.about.warningTitle')}
        message={translate('settings.about.warning')}
      />
      {SECTIONS.map(({ headingKey, rows }) => (
        <Fragment key={headingKey}>
          <SectionHeading title={translate(`settings.about.${headingKey}`)} />
          <RowGroup>
            {rows.map(({ key, icon }) => (
              <ControlRow
                key={key}
                icon={icon}
                title={translate(`settings.about.${key}.title`)}
                hint={translate(`settings.about.${key}.hint`)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScreenLayout>
  );
}
