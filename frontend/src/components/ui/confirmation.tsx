import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { makeStyles, radius, size, space } from '@/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { onBackKey } from './back-key';
import { useIsTopmostLayer } from './Veiled';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action destroys something. */
  danger?: boolean;
}

const useOpenQuestion = create<{ question?: Question; answer?: (confirmed: boolean) => void }>(
  () => ({}),
);

/** Asks before an action, and resolves to the answer. Works over a sheet, and on the web. */
export function askToConfirm(question: Question): Promise<boolean> {
  dismissConfirmation();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function answer(confirmed: boolean) {
      useOpenQuestion.setState({}, true);
      resolve(confirmed);
    }
    useOpenQuestion.setState({ question, answer });
  });
}

/** Answers the open question with no. Returns whether there was one. */
export function dismissConfirmation(): boolean {
  const { answer } = useOpenQuestion.getState();
  answer?.(false);
  return answer !== undefined;
}

const takeFocus = (dialog: View | null) => dialog?.focus();

/** Draws the open question over the topmost layer, as iOS will not present two modals side by side. */
export function Confirmable({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { question, answer } = useOpenQuestion();
  const asking = useIsTopmostLayer() && question !== undefined;
  useEffect(() => (asking ? onBackKey(dismissConfirmation) : undefined), [asking]);

  return (
    <>
      <View aria-hidden={asking} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {asking && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          <View
            ref={takeFocus}
            tabIndex={-1}
            role="alertdialog"
            aria-modal
            aria-label={question.title}
            style={styles.dialog}
          >
            <ScrollView contentContainerStyle={styles.words}>
              <AppText variant="title" role="heading">
                {question.title}
              </AppText>
              {question.message ? <AppText ink="secondary">{question.message}</AppText> : null}
            </ScrollView>
            <ActionButton
              label={question.confirmLabel}
              variant={question.danger ? 'danger' : 'filled'}
              onPress={() => answer?.(true)}
            />
            <ActionButton
              label={question.cancelLabel ?? 'Cancel'}
              variant="ghost"
              onPress={() => answer?.(false)}
            />
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: size.form,
    maxHeight: '90%',
    outlineStyle: 'solid',
    outlineWidth: 0,
    gap: space.sm,
    padding: space.lg,
    paddingBottom: space.md,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { gap: space.sm, paddingBottom: space.md },
}));
