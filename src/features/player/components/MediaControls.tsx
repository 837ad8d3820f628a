import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChanges } from '../../changes/changesContext';
import { useCommentedPages } from '../../comments/overlay/hooks/useCommentedPages';
import { useCommentMarkers } from '../../comments/overlay/hooks/useCommentMarkers';
import { PageCounter } from '../../playback/components/pages/PageCounter';
import { PageStrip } from '../../playback/components/pages/PageStrip';
import { FullScreenButton } from '../../playback/components/transport/FullScreenButton';
import { Transport } from '../../playback/components/transport/Transport';
import { ZoomButtons } from '../../playback/components/transport/ZoomButtons';
import { hasPicture, isPlayable } from '../../playback/mediaKinds';
import { usePlayer } from '../playerContext';
import { PagingButtons } from './PagingButtons';

/** The transport for a video or sound, and the page strip for a document; for anything else, buttons for paging and zoom. */
export function MediaControls(): ReactNode {
  const { playback, version, fullScreen } = usePlayer();
  const changes = useChanges();
  // Compare lists the newer version's changes, also while it is flipped to the older one.
  const spans =
    changes.playback.controller === playback.controller ? changes.items : [];
  const markerTrack = { ...useCommentMarkers(), spans };
  const commentedPages = useCommentedPages();
  const { paging } = playback;
  if (version && paging) {
    return (
      <View style={styles.row}>
        <PageStrip
          key={version.versionId}
          version={version}
          paging={paging}
          commentedPages={commentedPages}
        />
        <PageCounter paging={paging} />
        <FullScreenButton {...fullScreen} />
      </View>
    );
  }
  if (isPlayable(version)) {
    return (
      <Transport
        playback={playback}
        markerTrack={markerTrack}
        fullScreen={fullScreen}
      />
    );
  }
  return (
    <View style={styles.row}>
      <PagingButtons />
      <View style={styles.spacer} />
      {hasPicture(version) && <ZoomButtons zoom={playback.zoom} />}
      {(hasPicture(version) || fullScreen.isFullScreen) && (
        <FullScreenButton {...fullScreen} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 2 },
  spacer: { flex: 1 },
});
