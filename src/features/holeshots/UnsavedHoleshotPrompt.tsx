import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { useConfirm } from '../../ui/SheetHost';
import { summarizeHoleshot } from './holeshotText';

/** At launch, offers to open a result that an earlier launch left unsaved. */
export function UnsavedHoleshotPrompt(): null {
  const { holeshots, settings, recording } = useRuntime();
  const navigation = useNavigation();
  const confirm = useConfirm();

  useEffect(() => {
    const record = holeshots.state.getState().records.find(({ isSaved }) => !isSaved);
    // An interrupted trip has its own prompt, and the result stays on the Holeshots tab.
    if (!record || recording.state.getState().status === 'interrupted') return;
    const summary = summarizeHoleshot(record.holeshot, settings.state.getState().units);
    void confirm({
      title: translate('holeshots.unsaved.title'),
      message: translate('holeshots.unsaved.message', { summary }),
      confirmLabel: translate('holeshots.unsaved.review'),
      cancelLabel: translate('holeshots.unsaved.later'),
    }).then((isConfirmed) => isConfirmed && navigation.navigate('HoleshotResult'));
  }, [holeshots, settings, recording, navigation, confirm]);

  return null;
}
