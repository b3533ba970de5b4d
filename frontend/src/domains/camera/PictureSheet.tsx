import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  Callout,
  Ghost,
  ListRow,
  ProtectedImage,
  QueryView,
  SectionLabel,
  Sheet,
  Tappable,
} from '@/components/ui';
import { queueCapture } from '@/domains/outbox';
import { api, http, toFailure, unreachable } from '@/services/api';
import { keys } from '@/services/cache';
import { keptFiles } from '@/services/device/keptFiles';
import { pickPicture } from '@/services/device/pickPicture';
import { radius, space, useLook } from '@/theme';
import { draftOf, type Subject } from './saving/subject';
import { resolutionFlags } from './shooting/takePhoto';

type Source = typeof pickPicture;

const sampleAt =
  (url: string): Source =>
  async () => {
    const reply = await http.get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      timeout: 60_000,
    });
    if (!String(reply.headers['content-type']).startsWith('image/')) throw unreachable();
    return { uri: keptFiles.stage(new Uint8Array(reply.data)), longEdgePx: null };
  };

function SampleShelves({
  planogramId,
  onChoose,
}: {
  planogramId: string;
  onChoose(url: string): void;
}) {
  const samples = useQuery({
    queryKey: keys.sampleShelves(planogramId),
    queryFn: ({ signal }) => api.sampleShelves({ query: { planogramId } }, { signal }),
  });
  return (
    <QueryView query={samples} loading={<Ghost height={140} />}>
      {(shelves) =>
        shelves.length > 0 && (
          <>
            <SectionLabel>Or try a sample shelf</SectionLabel>
            <View style={styles.samples}>
              {shelves.map(({ name, url }) => (
                <Tappable
                  key={url}
                  aria-label={`Sample shelf: ${name}`}
                  onPress={() => onChoose(url)}
                  style={styles.sample}
                >
                  <ProtectedImage path={url} fit="cover" style={styles.thumbnail} />
                  <AppText variant="label" centered>
                    {name}
                  </AppText>
                </Tappable>
              ))}
            </View>
          </>
        )
      }
    </QueryView>
  );
}

interface Props {
  subject: Subject;
  planogramId: string;
  onSaved(captureId: string): void;
  onClose(): void;
}

/** The demo's way to a verdict without a camera or a position. Its audits are marked as not taken live. */
export function PictureSheet({ subject, planogramId, onSaved, onClose }: Props) {
  const { colors } = useLook();
  const pressed = useRef(false);
  const saving = useMutation({
    async mutationFn(source: Source) {
      const picture = await source();
      if (!picture) return null;
      const qualityFlags = resolutionFlags(picture.longEdgePx);
      const draft = draftOf(subject, {
        uri: picture.uri,
        kind: 'photo',
        live: false,
        qualityFlags,
      });
      await queueCapture(draft);
      return draft.capture.id;
    },
    onSettled: () => void (pressed.current = false),
  });

  function choose(source: Source) {
    if (pressed.current) return;
    pressed.current = true;
    saving.mutate(source, { onSuccess: (id) => id && onSaved(id) });
  }

  return (
    <Sheet visible title="Choose a picture" onClose={onClose}>
      <ListRow
        icon="eye-outline"
        tone="neutral"
        leading={
          saving.isPending ? (
            <ActivityIndicator aria-label="Saving" color={colors.accent} style={styles.spinner} />
          ) : undefined
        }
        title="Not taken live"
        detail="A chosen picture has no GPS position, and reviewers see it marked so."
      />
      {saving.error && (
        <Callout
          tone="bad"
          title="That picture wasn't saved"
          text={toFailure(saving.error).message}
        />
      )}
      <ActionButton
        label="Photo from this device"
        icon="images-outline"
        variant="outline"
        onPress={() => choose(pickPicture)}
      />
      <SampleShelves planogramId={planogramId} onChoose={(url) => choose(sampleAt(url))} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: { width: 40 },
  samples: { flexDirection: 'row', gap: space.ms },
  sample: { flex: 1, gap: space.sm },
  thumbnail: { aspectRatio: 1, borderRadius: radius.strip },
});
