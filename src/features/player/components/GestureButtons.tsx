import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../../shared/theme/metrics';
import { defineStyles } from '../../../shared/theme/theme';
import { SkipButtons } from '../../playback/components/transport/SkipButtons';
import { ZoomButtons } from '../../playback/components/transport/ZoomButtons';
import { hasPicture, isPlayable } from '../../playback/mediaKinds';
import { usePlayer } from '../playerContext';
import { PagingButtons } from './PagingButtons';

/** A button for each stage gesture that the transport or the page strip has no room for. */
export function GestureButtons(): ReactNode {
  const styles = useStyles();
  const { playback, version } = usePlayer();
  if (!isPlayable(version) && !playback.paging) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.pair}>
        <PagingButtons />
      </View>
      {hasPicture(version) && (
        <>
          {isPlayable(version) && (
            <View style={styles.pair}>
              <SkipButtons controller={playback.controller} />
            </View>
          )}
          <View style={styles.pair}>
            <ZoomButtons zoom={playback.zoom} />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: { flexDirection: 'row', gap: SPACE.sm, marginBottom: SPACE.sm },
  pair: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    borderRadius: RADIUS.md,
    backgroundColor: colors.well,
  },
}));
