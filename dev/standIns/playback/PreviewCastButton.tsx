import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useState, type ReactElement } from 'react';

import type { CastButtonProps } from '../../../src/ui/playbackViewProps';

/** Stands in for the AirPlay picker. A press connects or disconnects an imaginary television. */
export function PreviewCastButton({ label, color, activeColor, size }: CastButtonProps): ReactElement {
  const [isConnected, setIsConnected] = useState(false);
  return (
    <button
      data-stand-in
      aria-label={label}
      aria-pressed={isConnected}
      onClick={() => setIsConnected(!isConnected)}
      style={{ width: size, height: size, padding: 0, border: 0, background: 'none', cursor: 'pointer' }}
    >
      <MaterialCommunityIcons name="cast-variant" size={size / 2} color={isConnected ? activeColor : color} />
    </button>
  );
}
