import type { Rect } from '@shelf-audit/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { font } from '@/theme';
import type { Spotlight } from '../spotlight';
import { MARK_KINDS, outlinePath, placeOn, TAG, tagText, type Mark } from './marks';
import { MARK_LOOKS, MarkShapes, ON_PHOTO, Outline } from './MarkShapes';
import { drawnRegion, type Gaze, type Stage } from './viewport';

/** Names at the top of the marks, where they fit. */
function Tags({ marks }: { marks: Mark[] }) {
  const tags = marks
    .map((mark) => ({ ...mark, text: tagText(mark) }))
    .filter(({ text }) => text !== '')
    .map((tag) => ({
      ...tag,
      w: tag.text.length * TAG.letterWidth + 2 * TAG.padding,
      h: TAG.height,
    }));
  return (
    <>
      {MARK_KINDS.map((kind) => (
        <Path
          key={kind}
          d={outlinePath(tags.filter((tag) => tag.kind === kind))}
          fill={MARK_LOOKS[kind].color}
        />
      ))}
      {tags.map(({ x, y, text }, index) => (
        <Text
          key={index}
          x={x + TAG.padding}
          y={y + TAG.fontSize + 1}
          fill={ON_PHOTO.page}
          fontFamily={font.semibold}
          fontSize={TAG.fontSize}
        >
          {text}
        </Text>
      ))}
    </>
  );
}

const placeOf = ({ x, y }: Rect) => `${x} ${y}`;

interface Props {
  stage: Stage;
  coarse: Gaze;
  marks: Mark[];
  spotlight: Spotlight | null;
  testID?: string;
}

/**
 * Lies on the fitted photo and moves with it. It is drawn at the size it has on screen and then
 * shrunk by the zoom, which the photo's own zoom undoes.
 */
export function Overlay({ stage, coarse, marks, spotlight, testID }: Props) {
  const { fitted } = stage;
  const region = drawnRegion(stage, coarse);
  const width = region.w * fitted.width * coarse.zoom;
  const height = region.h * fitted.height * coarse.zoom;
  const canvas = { region, width, height };

  const placed = placeOn(canvas, marks);
  const boxes = placeOn(canvas, spotlight?.boxes ?? []);
  const slots = placeOn(canvas, spotlight?.slots ?? []);
  const lit = new Set([...boxes, ...slots].map(placeOf));
  const dimmed = !!spotlight && spotlight.boxes.length + spotlight.slots.length > 0;

  return (
    <View
      aria-hidden
      testID={testID}
      style={[
        styles.canvas,
        {
          left: region.x * fitted.width,
          top: region.y * fitted.height,
          width,
          height,
          transform: [{ scale: 1 / coarse.zoom }],
        },
      ]}
    >
      <Svg width={width} height={height}>
        {MARK_KINDS.map((kind) => (
          <MarkShapes key={kind} kind={kind} rects={placed.filter((mark) => mark.kind === kind)} />
        ))}
        <Tags marks={dimmed ? placed.filter((mark) => lit.has(placeOf(mark))) : placed} />
        {dimmed && (
          <Path
            d={outlinePath([{ x: 0, y: 0, w: width, h: height }, ...boxes, ...slots])}
            fill={ON_PHOTO.page}
            fillOpacity={0.6}
            fillRule="evenodd"
          />
        )}
        <Outline rects={boxes} color={ON_PHOTO.text} width={2} />
        <Outline rects={slots} color={ON_PHOTO.bad} width={3} dash="7 4" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', transformOrigin: 'top left', pointerEvents: 'none' },
});
