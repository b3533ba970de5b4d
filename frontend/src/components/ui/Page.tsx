import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/services/connectivity';
import { makeStyles, size, space, useLook } from '@/theme';
import { IconAction } from './ActionButton';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

/** Goes home when the screen was opened by a link and has nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

/** The page's gutters, for the `contentContainerStyle` of a list in a page that does not scroll. */
export function usePagePadding(): ViewStyle {
  const { width } = useWindowDimensions();
  const gutter = width < 380 ? space.md : space.lg;
  return {
    paddingHorizontal: Math.max(gutter, (width - size.column) / 2),
    paddingVertical: space.md,
  };
}

/** Pull to refresh. Offline there is nothing to wait for, so the spinner does not stay. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const [pulled, setPulled] = useState(false);
  const online = useOnline();
  return {
    refreshing: pulled && online,
    onRefresh() {
      setPulled(true);
      void refresh?.().finally(() => setPulled(false));
    },
  };
}

interface Props {
  title: string;
  subtitle?: string;
  /** A pushed screen: shows the back arrow and keeps clear of the home bar. Tabs leave it out. */
  back?: boolean | (() => void);
  /** One control at the header's right. */
  action?: ReactNode;
  /** The bottom bar, for the main action. */
  footer?: ReactNode;
  /** False when the content brings its own list or fills the page. It then gets no padding. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The frame of a screen: header, offline strip, content and bottom bar, clear of the keyboard. */
export function Page({
  title,
  subtitle,
  back,
  action,
  footer,
  scroll = true,
  onRefresh,
  children,
}: Props) {
  const styles = useStyles();
  const { colors } = useLook();
  const insets = useSafeAreaInsets();
  const padding = usePagePadding();
  const pull = usePullToRefresh(onRefresh);
  const online = useOnline();
  // The sides share what the title leaves, so a long title would run under a wide action.
  const [actionWidth, setActionWidth] = useState(0);
  const homeBar = back ? insets.bottom : 0;
  const underContent = footer ? 0 : homeBar;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.header, { paddingTop: insets.top, minHeight: size.bar + insets.top }]}>
        <View style={styles.side}>
          {back && (
            <IconAction icon="arrow-back" label="Back" onPress={back === true ? goBack : back} />
          )}
        </View>
        <View style={styles.titles}>
          <AppText
            variant="title"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            centered
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              ink="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              centered
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={[styles.side, styles.end, { minWidth: Math.max(size.touch, actionWidth) }]}>
          <View onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}>
            {action}
          </View>
        </View>
      </View>
      {!online && (
        <View role="status" style={styles.offline}>
          <Glyph name="cloud-offline-outline" size={14} ink="warn" />
          <AppText variant="caption" ink="warn">
            No connection. Showing what is saved.
          </AppText>
        </View>
      )}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            padding,
            { paddingBottom: space.lg + underContent },
          ]}
          refreshControl={onRefresh && <RefreshControl {...pull} tintColor={colors.secondary} />}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: underContent }]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, padding, { paddingBottom: space.ms + homeBar }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  side: { flex: 1, minWidth: size.touch, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  titles: { maxWidth: '62%', flexShrink: 1 },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
    backgroundColor: colors.warnTint,
  },
  content: { flexGrow: 1, gap: space.md },
  footer: {
    gap: space.sm,
    paddingTop: space.ms,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
