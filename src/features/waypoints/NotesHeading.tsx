import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { SectionHeading } from '../../ui/SectionHeading';
import { useIsTextCrowded } from '../../ui/windowSizeHooks';

interface NotesHeadingProps {
  count: number;
  onOpenLibrary: () => void;
}

export function NotesHeading({ count, onOpenLibrary }: NotesHeadingProps): ReactElement {
  const isTextCrowded = useIsTextCrowded();
  const buttonProps = {
    label: translate('capture.sheet.fromLibrary'),
    icon: 'image-multiple-outline',
    onPress: onOpenLibrary,
  } as const;

  return (
    <SectionHeading
      title={count === 0 ? translate('capture.sheet.notes') : translate('common.noteCount', { count })}
      action={
        isTextCrowded ? (
          <IconButton {...buttonProps} color="primary" />
        ) : (
          <Button {...buttonProps} variant="link" size="compact" />
        )
      }
    />
  );
}
