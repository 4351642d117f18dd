import { useState, type ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { logError } from '../../lib/async/logError';
import { AppText } from '../../ui/AppText';
import { ActionRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { StatusPanel } from '../../ui/StatusPanel';
import { SupportAddressCard } from './SupportAddressCard';

const TOPICS = [
  { topic: 'bug', icon: 'bug-outline' },
  { topic: 'feature', icon: 'lightbulb-on-outline' },
  { topic: 'other', icon: 'message-text-outline' },
] as const;

type Topic = (typeof TOPICS)[number]['topic'];

export function FeedbackOptions(): ReactElement {
  const { mail, system } = useRuntime().services;
  const [isMailUnavailable, setIsMailUnavailable] = useState(false);
  const recipient = mail.supportAddress;

  if (recipient === null) {
    return (
      <StatusPanel
        illustration="email-off-outline"
        title={translate('settings.feedback.noAddressTitle')}
        message={translate('settings.feedback.noAddress')}
      />
    );
  }

  const versions = translate('settings.feedback.versions', {
    appVersion: system.appVersion,
    platform: translate(`settings.feedback.platform.${system.platform}`),
    osVersion: system.osVersion,
  });

  const openDraft = async (topic: Topic): Promise<void> => {
    const subject = translate(`settings.feedback.${topic}.subject`);
    const body = `${translate(`settings.feedback.${topic}.opening`)}\n\n\n\n${versions}`;
    const isOpened = await mail.openComposer({ recipient, subject, body }).catch(logError);
    setIsMailUnavailable(!isOpened);
  };

  return (
    <>
      <SectionHeading title={translate('settings.feedback.prompt')} />
      <RowGroup>
        {TOPICS.map(({ topic, icon }) => (
          <ActionRow
            key={topic}
            icon={icon}
            title={translate(`settings.feedback.${topic}.title`)}
            hint={translate(`settings.feedback.${topic}.hint`)}
            onPress={() => void openDraft(topic)}
          />
        ))}
      </RowGroup>
      {isMailUnavailable ? (
        <Notice
          tone="poor"
          icon="email-off-outline"
          title={translate('settings.feedback.noAccountTitle')}
          message={translate('settings.feedback.noAccount')}
        />
      ) : (
        <AppText variant="caption" color="mutedText">
          {translate('settings.feedback.privacy', { versions })}
        </AppText>
      )}
      <SectionHeading title={translate('settings.feedback.addressHeading')} />
      <SupportAddressCard address={recipient} />
    </>
  );
}
