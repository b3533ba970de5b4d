import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, size, space } from '@/theme';
import { IconAction } from './ActionButton';
import { AppText } from './AppText';
import { Confirmable, dismissConfirmation } from './confirmation';
import { NoticeOutlet } from './notify';
import { useIsVeiled, Veiled } from './Veiled';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** False when the content brings its own list. The sheet then takes its full height. */
  scroll?: boolean;
  children: ReactNode;
}

/** A modal that the lock, notices and confirmations can still appear over. */
export function Layer({
  visible,
  onClose,
  children,
}: Pick<Props, 'visible' | 'onClose' | 'children'>) {
  const veiled = useIsVeiled();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => veiled || dismissConfirmation() || onClose()}
    >
      <Veiled modal>
        <Confirmable>{children}</Confirmable>
        <NoticeOutlet />
      </Veiled>
    </Modal>
  );
}

export function Sheet({ visible, title, onClose, footer, scroll = true, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Layer visible={visible} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
            !scroll && styles.fill,
            { paddingBottom: insets.bottom + space.sm },
          ]}
        >
          <View style={styles.head}>
            <AppText variant="title" role="heading" style={styles.fill}>
              {title}
            </AppText>
            <IconAction icon="close" label="Close" ink="secondary" onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  head: {
    minHeight: size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.ms,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
