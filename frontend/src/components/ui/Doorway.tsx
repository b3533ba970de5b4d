import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, size, space } from '@/theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** The frame of the screens outside the app proper: one centred column under the app's mark. */
export function Doorway({ title, subtitle, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.centre, { paddingBottom: insets.bottom + space.lg }]}
      >
        <View style={styles.column}>
          <View style={styles.greeting}>
            <Image
              source={require('../../../assets/splash.png')}
              accessibilityLabel=""
              style={styles.mark}
            />
            <AppText variant="display" role="heading" centered>
              {title}
            </AppText>
            {subtitle ? (
              <AppText ink="secondary" centered>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  column: { width: '100%', maxWidth: size.form, gap: space.md },
  greeting: { alignItems: 'center', gap: space.xs, marginBottom: space.md },
  mark: { width: 64, height: 64, marginBottom: space.ms },
}));
