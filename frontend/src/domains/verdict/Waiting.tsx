import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, GlyphDisc, Meter, Panel, usePagePadding } from '@/components/ui';
import { space, useLook } from '@/theme';
import { StatePill } from './StatePill';
import { ON_PHOTO } from './viewer/MarkShapes';
import type { Wait } from './wait';

interface Props {
  wait: Wait;
  photoUri: string | undefined;
  children: ReactNode;
}

/** An audit that has no verdict: queued, being analysed, or failed. */
export function Waiting({ wait: { state, title, hint, sent }, photoUri, children }: Props) {
  const { colors } = useLook();
  const padding = usePagePadding();
  const height = 0.38 * useWindowDimensions().height;
  return (
    <ScrollView contentContainerStyle={[padding, styles.page]}>
      <Panel>
        <View style={styles.top}>
          {state === 'analysing' && (
            <ActivityIndicator
              aria-hidden
              size="large"
              color={colors.accent}
              style={styles.spinner}
            />
          )}
          {state === 'offline' && <GlyphDisc name="cloud-offline-outline" tone="warn" />}
          {state === 'failed' && <GlyphDisc name="alert-circle-outline" tone="bad" />}
          <StatePill state={state} />
        </View>
        <View aria-live="polite" style={styles.words}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText variant="small" ink="secondary">
            {hint}
          </AppText>
        </View>
        {sent !== undefined && <Meter value={sent} max={1} tone="accent" label="Photo sent" />}
      </Panel>
      {photoUri && (
        <Panel style={styles.photo}>
          <Image
            source={{ uri: photoUri }}
            accessibilityLabel="Shelf photo"
            contentFit="contain"
            cachePolicy="memory"
            style={{ height }}
          />
        </Panel>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  spinner: { width: 40, height: 40 },
  words: { gap: space.xs },
  photo: { padding: 0, overflow: 'hidden', backgroundColor: ON_PHOTO.page },
});
