import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { toFailure } from '@/services/api';
import { inkOf, makeStyles, radius, size, space, useLook, type Tone } from '@/theme';
import { AppText } from './AppText';

function show(tone: Tone, title: string, detail?: string): void {
  Toast.show({ type: 'notice', text1: title, text2: detail, props: { tone } });
  AccessibilityInfo.announceForAccessibility([title, detail].filter(Boolean).join('. '));
}

/** Brief notices at the top of the screen. */
export const notify = {
  success: (title: string, detail?: string) => show('good', title, detail),
  info: (title: string, detail?: string) => show('accent', title, detail),
  /** `title` says what did not happen; the error says why. */
  failure: (title: string, error?: unknown) =>
    show('bad', title, error === undefined ? undefined : toFailure(error).message),
};

function Notice({ text1, text2, props, isVisible }: ToastConfigParams<{ tone: Tone }>) {
  const styles = useStyles();
  const { colors } = useLook();
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      style={[styles.notice, { borderLeftColor: colors[inkOf(props.tone)] }]}
    >
      <AppText variant="label">{text1}</AppText>
      {text2 ? (
        <AppText variant="small" ink="secondary">
          {text2}
        </AppText>
      ) : null}
    </View>
  );
}

const config = { notice: (params: ToastConfigParams<{ tone: Tone }>) => <Notice {...params} /> };

/** Notices sit under the header, so they never block its buttons. */
export function NoticeOutlet() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + size.bar + space.sm} />;
}

const useStyles = makeStyles((colors) => ({
  notice: {
    width: '92%',
    maxWidth: size.form,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderRadius: radius.control,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
}));
