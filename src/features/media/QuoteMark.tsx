import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/Icon';

/** The blank margin on each side of the glyph, as a fraction of its size. */
const SIDE_BEARING = 0.2;

/** Opens a text note, flush with the text's left edge. */
export function QuoteMark({ size }: { size: number }): ReactElement {
  return (
    <View style={{ height: size, marginLeft: -size * SIDE_BEARING }}>
      <Icon name="format-quote-open" size={size} color="primary" />
    </View>
  );
}
