import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { translate } from '../../i18n/translate';
import type { PickedKind } from '../../services/mediaPicker';
import type { AccessState } from '../../store/waypoints/accessStore';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';
import { HoldSurface, type HoldHandlers } from './HoldSurface';
import { useIsTextCrowded } from '../../ui/windowSizeHooks';

interface AttachmentTilesProps {
  access: AccessState;
  /** The tiles then take no space but stay mounted, since one of them may own the touch. */
  isCollapsed: boolean;
  onOpenCamera: (kind: PickedKind) => void;
  voiceHandlers: HoldHandlers;
  onWriteText: () => void;
}

interface TileContentProps {
  icon: IconName;
  label: string;
}

function TileContent({ icon, label }: TileContentProps): ReactElement {
  return (
    <>
      <Icon name={icon} size={28} color="primary" />
      <AppText variant="captionStrong" color="primary" isCentered>
        {label}
      </AppText>
    </>
  );
}

function useTileStyle(): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.tile, useIsTextCrowded() ? styles.halfRowTile : styles.quarterRowTile];
}

function Tile({
  icon,
  ...props
}: TileContentProps & { isDisabled?: boolean; onPress: () => void }): ReactElement {
  return (
    <PressableSurface style={useTileStyle()} {...props}>
      <TileContent icon={icon} label={props.label} />
    </PressableSurface>
  );
}

export function AttachmentTiles(props: AttachmentTilesProps): ReactElement {
  const { access, isCollapsed, onOpenCamera, voiceHandlers, onWriteText } = props;
  const styles = useStyles();
  const tileStyle = useTileStyle();
  const isCameraDenied = access.camera === 'denied';
  const voiceLabel = translate('capture.sheet.voiceMemo');

  return (
    <View collapsable={false} aria-hidden={isCollapsed} style={[styles.row, isCollapsed && styles.collapsed]}>
      <Tile
        label={translate('capture.sheet.photo')}
        icon={isCameraDenied ? 'camera-off-outline' : 'camera-outline'}
        isDisabled={isCameraDenied}
        onPress={() => onOpenCamera('photo')}
      />
      <Tile
        label={translate('capture.sheet.video')}
        icon={isCameraDenied ? 'video-off-outline' : 'video-outline'}
        isDisabled={isCameraDenied}
        onPress={() => onOpenCamera('video')}
      />
      {access.microphone === 'denied' ? (
        <Tile label={voiceLabel} icon="microphone-off" isDisabled onPress={voiceHandlers.onTap} />
      ) : (
        <HoldSurface
          label={voiceLabel}
          hint={translate('capture.voice.activateHint')}
          handlers={voiceHandlers}
          style={tileStyle}
          testID="voiceMemo.tile"
        >
          <TileContent icon="microphone-outline" label={voiceLabel} />
        </HoldSurface>
      )}
      <Tile label={translate('capture.sheet.text')} icon="text-box-outline" onPress={onWriteText} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  collapsed: { position: 'absolute', left: 0, right: 0, height: 0, overflow: 'hidden' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
  quarterRowTile: { flexBasis: '20%' },
  halfRowTile: { flexBasis: '40%' },
}));
