import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  askToConfirm,
  IconAction,
  ListRow,
  Meter,
  notify,
} from '@/components/ui';
import { formatMoment } from '@/services/dates';
import { inkOf, space } from '@/theme';
import { discardItem, retryItem } from '../actions';
import { isCapture, type OutboxItem } from '../engine/item';
import { describeProgress, kindOf } from '../wording';

interface Props {
  item: OutboxItem;
  queue: OutboxItem[];
  online: boolean;
}

export function QueueRow({ item, queue, online }: Props) {
  const kind = kindOf(item);
  const noun = kind.name.toLowerCase();
  const { text, tone } = describeProgress(item, queue, online);
  const sending = item.syncState === 'uploading';
  const taken = isCapture(item) && formatMoment(item.capture.capturedAt);

  async function discard() {
    const confirmed = await askToConfirm({
      title: `Delete this ${noun}?`,
      message: "It hasn't reached the server, so it will be lost.",
      confirmLabel: 'Delete',
      danger: true,
    });
    if (confirmed)
      await discardItem(item.id).catch((error) => notify.failure("Couldn't delete", error));
  }

  const retry = () => retryItem(item.id).catch((error) => notify.failure("Couldn't retry", error));

  return (
    <View role="listitem" style={styles.row}>
      <ListRow
        icon={kind.icon}
        tone={tone}
        title={item.title}
        detail={[kind.name, item.subtitle, taken].filter(Boolean).join(' · ')}
        trailing={
          <IconAction
            icon="trash-outline"
            ink="secondary"
            label={`Delete ${noun}: ${item.title}`}
            onPress={discard}
          />
        }
      />
      {sending && <Meter value={item.progress} max={1} tone="accent" label="Upload" />}
      <View style={styles.status}>
        <AppText variant="small" ink={inkOf(tone)} style={styles.words}>
          {text}
        </AppText>
        {item.problem && !sending && (
          <ActionButton
            label="Retry"
            aria-label={`Retry ${noun}: ${item.title}`}
            variant="outline"
            onPress={retry}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  words: { flex: 1 },
});
