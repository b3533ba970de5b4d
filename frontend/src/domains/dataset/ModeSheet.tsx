import { captureKindSchema, LIMITS, type CaptureKind } from '@shelf-audit/core';
import { StyleSheet } from 'react-native';
import { ListRow, ProtectedImage, Rule, Sheet } from '@/components/ui';
import { KINDS } from '@/domains/outbox';
import { radius } from '@/theme';
import { isComplete, type Target } from './progress';

const DETAILS: Record<CaptureKind, string> = {
  photo: 'The pack, at full resolution',
  video: `A scan of the shelf, up to ${LIMITS.videoSeconds} seconds`,
  voice: `A spoken remark, up to ${LIMITS.voiceSeconds} seconds`,
  text: 'Typed, or read from an image',
};

interface Props {
  target: Target;
  onChoose(kind: CaptureKind): void;
  onClose(): void;
}

export function ModeSheet({ target, onChoose, onClose }: Props) {
  const { sku, capturedCount, targetCount } = target;
  return (
    <Sheet visible title={sku.name} onClose={onClose}>
      <ListRow
        leading={<ProtectedImage path={sku.refImageUrl} style={styles.picture} />}
        title={`${capturedCount} of ${targetCount} captured`}
        detail={
          isComplete(target) ? 'Complete. You can still add more.' : 'Every capture counts as one.'
        }
      />
      <Rule />
      {captureKindSchema.options.map((kind) => (
        <ListRow
          key={kind}
          icon={KINDS[kind].icon}
          title={KINDS[kind].name}
          detail={DETAILS[kind]}
          onPress={() => onChoose(kind)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { width: 64, height: 64, borderRadius: radius.control },
});
