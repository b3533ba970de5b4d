import { indexSkus, skuName, type Box, type Question } from '@shelf-audit/core';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton, AppText, Panel, Tappable } from '@/components/ui';
import { makeStyles, radius, size, space } from '@/theme';
import { PackShot } from '../PackShot';
import { Section } from '../result/Section';
import type { ScoredAudit, Subject } from '../spotlight';
import { Crop } from '../viewer/Crop';
import { SkuPicker } from './SkuPicker';
import type { Corrector } from './useCorrection';

const GUESSES_SHOWN = 3;
const PICTURE_HEIGHT = 84;

interface Shared {
  audit: ScoredAudit;
  corrector: Corrector;
  onShow: (subject: Subject) => void;
}

function QuestionCard({
  audit,
  corrector,
  onShow,
  box,
  onSkip,
}: Shared & { box: Box; onSkip?: () => void }) {
  const styles = useStyles();
  const skus = indexSkus(audit.skus);
  const guesses = box.guesses.slice(0, GUESSES_SHOWN);
  const [skuId, setSkuId] = useState(box.skuId ?? guesses[0].skuId);
  const [picking, setPicking] = useState(false);
  const [rowWidth, setRowWidth] = useState(0);
  const width = clamp(rowWidth / (guesses.length + 1) - space.ms, size.touch, PICTURE_HEIGHT);

  return (
    <Panel>
      <AppText variant="strong">Is this {skuName(skus, skuId)}?</AppText>
      <View aria-hidden style={styles.captions}>
        <AppText variant="caption" ink="secondary" style={{ width: width + space.md + 2 }}>
          Photo
        </AppText>
        <AppText variant="caption" ink="secondary">
          {guesses.length > 1 ? 'Best guesses' : 'Best guess'}
        </AppText>
      </View>
      <View
        style={styles.pictures}
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      >
        <Tappable
          aria-label="Show this box on the photo"
          onPress={() => onShow({ of: 'box', boxId: box.id })}
          style={styles.picture}
        >
          <Crop photo={audit.photo} rect={box} width={width} height={PICTURE_HEIGHT} />
        </Tappable>
        <View style={styles.divider} />
        {guesses.map((guess) => (
          <Tappable
            key={guess.skuId}
            role="radio"
            aria-label={skuName(skus, guess.skuId)}
            aria-checked={guess.skuId === skuId}
            onPress={() => setSkuId(guess.skuId)}
            style={[styles.picture, guess.skuId === skuId && styles.chosen]}
          >
            <PackShot sku={skus.get(guess.skuId)} width={width} height={PICTURE_HEIGHT} />
          </Tappable>
        ))}
      </View>
      <View style={styles.answers}>
        <ActionButton
          label="Yes"
          busy={corrector.busy}
          onPress={() => corrector.apply({ action: 'rename', boxId: box.id, skuId })}
          style={styles.answer}
        />
        <ActionButton
          label="No"
          variant="outline"
          onPress={() => setPicking(true)}
          style={styles.answer}
        />
        {onSkip && <ActionButton label="Skip" variant="ghost" onPress={onSkip} />}
      </View>
      {picking && (
        <SkuPicker
          audit={audit}
          target={box}
          corrector={corrector}
          onClose={() => setPicking(false)}
        />
      )}
    </Panel>
  );
}

/** Puts doubtful boxes to the person, one at a time. */
export function Questions({
  title,
  questions,
  ...shared
}: Shared & { title: string; questions: Question[] }) {
  const [skipped, setSkipped] = useState(0);
  if (questions.length === 0) return null;
  const index = skipped % questions.length;
  const box = shared.audit.boxes.find(({ id }) => id === questions[index].boxId)!;
  return (
    <Section title={title} aside={`${index + 1} of ${questions.length}`}>
      <QuestionCard
        key={box.id}
        box={box}
        onSkip={questions.length > 1 ? () => setSkipped(index + 1) : undefined}
        {...shared}
      />
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  captions: { flexDirection: 'row', marginBottom: -space.sm, paddingLeft: 3 },
  pictures: { flexDirection: 'row', gap: space.xs },
  picture: {
    minHeight: PICTURE_HEIGHT,
    padding: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.strip,
  },
  chosen: { borderColor: colors.accent },
  divider: { width: 1, marginHorizontal: 2, backgroundColor: colors.border },
  answers: { flexDirection: 'row', gap: space.sm },
  answer: { flex: 1 },
}));
