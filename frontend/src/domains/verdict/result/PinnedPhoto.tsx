import { countOf, isCounted, type Box } from '@shelf-audit/core';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText, Glyph, IconAction, Panel, Tappable } from '@/components/ui';
import { makeStyles, size, space } from '@/theme';
import { extentOf } from '../spotlight';
import type { Traceable } from '../useEvidence';
import { BoxesSwitch } from '../viewer/BoxesSwitch';
import { MarkedPhoto, type Scene } from '../viewer/MarkedPhoto';
import { PhotoFrame } from '../viewer/PhotoFrame';
import { useGaze } from '../viewer/useGaze';
import { boxAt, shownSize, toPhoto } from '../viewer/viewport';

/** Of the window's height. The lists that point at the photo need the rest. */
export const TALLEST_PHOTO = 0.3;

type Open = (box?: Box) => void;

/** It moves only to what is spotlit, so a finger on it still scrolls the page. */
function GuidedPhoto({ boxes, onOpen, ...scene }: Scene & { boxes: Box[]; onOpen: Open }) {
  const { stage, marks, spotlight } = scene;
  const view = useGaze(stage, extentOf(spotlight));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(space.sm)
    .onEnd((point) => {
      const gaze = view.gaze.get();
      onOpen(boxAt(marks ? boxes : [], toPhoto(stage, gaze, point), shownSize(stage, gaze)));
    });
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false} style={stage.frame}>
        <MarkedPhoto {...scene} view={view} overlayId="detection-boxes" />
      </View>
    </GestureDetector>
  );
}

/** Stays at the top while the lists scroll under it, so that a tapped row is seen on the shelf. */
export function PinnedPhoto({ audit, evidence, onOpen }: Traceable & { onOpen: Open }) {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const { photo, gaps } = audit;
  const { boxes, marks, spotlight } = evidence;
  const uncropped = (Math.min(screen.width, size.column) * photo.height) / photo.width;
  const height = Math.min(Math.max(uncropped, 120), TALLEST_PHOTO * screen.height);

  return (
    <View style={styles.ground}>
      <Panel style={styles.card}>
        <PhotoFrame path={photo.previewUrl} photo={photo} style={{ height }}>
          {(stage, uri) => <GuidedPhoto {...{ stage, uri, boxes, marks, spotlight, onOpen }} />}
        </PhotoFrame>
        <View style={styles.tools}>
          {spotlight ? (
            <Tappable
              accessibilityHint="Shows the whole shelf"
              onPress={evidence.clear}
              style={styles.caption}
            >
              <Glyph name="close-circle" size={18} ink="accent" />
              <AppText
                variant="caption"
                ink="accent"
                numberOfLines={2}
                aria-live="polite"
                testID="spotlight"
                style={styles.words}
              >
                {spotlight.caption}
              </AppText>
            </Tappable>
          ) : (
            <AppText variant="caption" ink="secondary" style={styles.words}>
              {countOf(boxes.filter(isCounted).length, 'facing')}
              {gaps.length > 0 && ` · ${countOf(gaps.length, 'gap')}`}
            </AppText>
          )}
          <BoxesSwitch on={marks !== null} onChange={evidence.setOverlay} />
          <IconAction
            icon="expand"
            label="Open the photo full screen"
            ink="secondary"
            onPress={() => onOpen()}
          />
        </View>
      </Panel>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: {
    marginHorizontal: -space.xs,
    padding: space.xs,
    paddingTop: space.sm,
    backgroundColor: colors.page,
  },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.md },
  caption: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginLeft: -space.xs,
  },
  words: { flex: 1 },
}));
