import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Button } from '../../ui/Button';

interface StartHoleshotButtonProps {
  isDisabled?: boolean;
  variant?: 'primary' | 'secondary';
}

export function StartHoleshotButton(props: StartHoleshotButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={translate('holeshots.start')}
      icon="timer-outline"
      onPress={() => navigation.navigate('HoleshotRun')}
      {...props}
    />
  );
}
