import { area, formatPct, type Box, type Rect } from '@shelf-audit/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, askToConfirm, Layer, Page, VERDICT_PILLS } from '@/components/ui';
import { size, space } from '@/theme';
import { extentOf, type ScoredAudit } from '../spotlight';
import type { Evidence } from '../useEvidence';
import { BoxesSwitch } from '../viewer/BoxesSwitch';
import { Legend } from '../viewer/Legend';
import { PhotoFrame } from '../viewer/PhotoFrame';
import { boxAt, usualBoxAt, type Point, type Size } from '../viewer/viewport';
import { ZoomablePhoto } from '../viewer/ZoomablePhoto';
import { BoxDetails, inReadingOrder } from './BoxDetails';
import { SkuPicker } from './SkuPicker';
import type { Corrector } from './useCorrection';

interface Props {
  audit: ScoredAudit;
  evidence: Evidence;
  /** The box that was tapped to get here. */
  firstBox?: Box;
  /** Left out where the boxes may only be looked at. */
  corrector?: Corrector;
  onClose: () => void;
}

/** The photo full screen: zoom in, name a box, and correct what was read wrongly. */
export function Inspector({ audit, evidence, firstBox, onClose, ...props }: Props) {
  const { boxes, marks } = evidence;
  const asRecognised = evidence.isShowing({ of: 'machine' });
  const corrector = asRecognised ? undefined : props.corrector;
  const [boxId, setBoxId] = useState(firstBox?.id);
  const [target, setTarget] = useState(firstBox ?? extentOf(evidence.spotlight));
  const [drawing, setDrawing] = useState(false);
  const [naming, setNaming] = useState<Box | Rect>();
  const box = boxes.find(({ id }) => id === boxId);
  const outside = drawing ? null : evidence.spotlight;
  const spotlight = box ? { caption: '', boxes: [box], slots: [] } : outside;

  function tap(point: Point, shown: Size) {
    if (!drawing) {
      setBoxId(marks ? boxAt(boxes, point, shown)?.id : undefined);
      if (!asRecognised) evidence.clear();
      return;
    }
    const rect = usualBoxAt(boxes, point);
    if (area(rect) > 0) setNaming(rect);
  }

  function stepTo(next: Box) {
    evidence.setOverlay(true);
    setBoxId(next.id);
    setTarget(next);
  }

  async function remove({ id }: Box) {
    const confirmed = await askToConfirm({
      title: 'Remove this box?',
      message: 'It will no longer count as a facing.',
      confirmLabel: 'Remove box',
      danger: true,
    });
    if (confirmed) await corrector?.apply({ action: 'remove', boxId: id });
  }

  const button = { variant: 'outline', style: styles.fill } as const;
  const drawingTools = (
    <>
      <AppText variant="small" aria-live="polite" style={styles.note}>
        Drag a box around the pack, or tap its middle. Two fingers move the photo.
      </AppText>
      <ActionButton label="Cancel" variant="outline" onPress={() => setDrawing(false)} />
    </>
  );
  const boxTools = box && (
    <>
      <View style={styles.note}>
        <BoxDetails audit={audit} box={box} boxes={boxes} onStep={stepTo} />
      </View>
      <View style={styles.buttons}>
        {corrector && (
          <>
            <ActionButton label="Rename" onPress={() => setNaming(box)} style={styles.wide} />
            <ActionButton
              label="Remove"
              variant="dangerOutline"
              busy={corrector.busy}
              onPress={() => remove(box)}
              style={styles.wide}
            />
          </>
        )}
        <ActionButton
          label="Done"
          variant="ghost"
          onPress={() => setBoxId(undefined)}
          style={styles.wide}
        />
      </View>
    </>
  );
  const photoTools = (
    <>
      <View style={styles.note}>
        {outside ? (
          <AppText variant="label">{outside.caption}</AppText>
        ) : marks ? (
          <Legend marks={marks} />
        ) : (
          <AppText variant="small" ink="secondary">
            The photo as it was taken.
          </AppText>
        )}
      </View>
      <View style={styles.buttons}>
        {boxes.length > 0 && (
          <ActionButton
            label="Box by box"
            {...button}
            onPress={() => stepTo(inReadingOrder(boxes)[0])}
          />
        )}
        {corrector && (
          <ActionButton
            label="Add a box"
            {...button}
            onPress={() => {
              evidence.setOverlay(true);
              setDrawing(true);
            }}
          />
        )}
      </View>
    </>
  );

  const score = (asRecognised && audit.machine) || audit;
  return (
    <Layer visible onClose={onClose}>
      <Page
        title="Photo"
        subtitle={`${VERDICT_PILLS[score.verdict].label} · ${formatPct(score.compliancePct, audit.passThreshold)}`}
        back={onClose}
        action={<BoxesSwitch on={marks !== null} onChange={evidence.setOverlay} />}
        scroll={false}
        footer={drawing ? drawingTools : (boxTools ?? photoTools)}
      >
        <PhotoFrame path={audit.photo.previewUrl} photo={audit.photo} style={styles.fill}>
          {(stage, uri) => (
            <ZoomablePhoto
              stage={stage}
              uri={uri}
              marks={marks}
              spotlight={spotlight}
              target={target}
              onTap={tap}
              onDraw={drawing ? setNaming : undefined}
            />
          )}
        </PhotoFrame>
      </Page>
      {naming && corrector && (
        <SkuPicker
          audit={audit}
          target={naming}
          corrector={corrector}
          onClose={() => setNaming(undefined)}
          onSaved={(savedId) => {
            setDrawing(false);
            setBoxId(savedId);
          }}
        />
      )}
    </Layer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  // One height for every set of tools, so that the photo does not jump under the finger.
  note: { minHeight: size.bar, justifyContent: 'center' },
  buttons: { flexDirection: 'row', gap: space.sm },
});
