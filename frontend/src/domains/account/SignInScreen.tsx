import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { z } from 'zod';
import {
  ActionButton,
  AppText,
  Callout,
  Doorway,
  Field,
  Glyph,
  Panel,
  Tappable,
} from '@/components/ui';
import { useAccount } from '@/services/account';
import { toFailure } from '@/services/api';
import { size, space } from '@/theme';
import { isUnencryptedOverInternet, withoutScheme } from './server-address';
import { signIn, signInFormSchema, type SignInForm } from './sign-in';

export function SignInScreen() {
  const { server, expiredEmail } = useAccount();
  const [form, setForm] = useState<SignInForm>({ email: expiredEmail ?? '', password: '', server });
  const [submitted, setSubmitted] = useState(false);
  const [editingServer, setEditingServer] = useState(!server);
  const passwordInput = useRef<TextInput>(null);
  const attempt = useMutation({ mutationFn: signIn, gcTime: 0 });

  const parsed = signInFormSchema.safeParse(form);
  const errors = submitted && parsed.error ? z.flattenError(parsed.error).fieldErrors : {};
  const failure = attempt.error && toFailure(attempt.error);

  function submit() {
    setSubmitted(true);
    if (parsed.success && !attempt.isPending) attempt.mutate(parsed.data);
  }

  const bind = (name: keyof SignInForm) =>
    ({
      value: form[name],
      onChangeText: (value: string) => setForm((typed) => ({ ...typed, [name]: value })),
      error: errors[name]?.[0],
      autoCapitalize: 'none',
      autoCorrect: false,
    }) as const;

  return (
    <Doorway title="Shelf Audit" subtitle="Sign in with your work account.">
      <Panel style={styles.form}>
        {failure?.kind === 'unreachable' ? (
          <Callout
            tone="bad"
            icon="cloud-offline"
            title={failure.message}
            text="Check your connection and the server address."
          />
        ) : failure ? (
          <Callout tone="bad" text={failure.message} />
        ) : (
          expiredEmail && (
            <Callout text="Your sign-in has ended. Anything not yet synced is still on this phone." />
          )
        )}
        <Field
          label="Email"
          icon="mail-outline"
          inputMode="email"
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
          {...bind('email')}
        />
        <Field
          ref={passwordInput}
          label="Password"
          icon="lock-closed-outline"
          secureTextEntry
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submit}
          {...bind('password')}
        />
        {editingServer && (
          <Field
            label="Server address"
            icon="server-outline"
            inputMode="url"
            placeholder="audit.example.com"
            hint="Your administrator has it."
            returnKeyType="go"
            onSubmitEditing={submit}
            {...bind('server')}
          />
        )}
        {isUnencryptedOverInternet(form.server) && (
          <Callout
            tone="warn"
            text="This address is not encrypted, so others could read your password. Use https if you can."
          />
        )}
        <ActionButton
          large
          label="Sign in"
          icon="log-in-outline"
          busy={attempt.isPending}
          onPress={submit}
        />
        <AppText variant="small" ink="secondary" centered>
          Your administrator creates accounts and resets passwords.
        </AppText>
      </Panel>

      <View style={styles.foot}>
        {!editingServer && (
          <Tappable
            aria-label={`Change server, now ${withoutScheme(server)}`}
            onPress={() => setEditingServer(true)}
            style={styles.link}
          >
            <Glyph name="server-outline" size={16} />
            <AppText variant="small" ink="secondary" numberOfLines={1} style={styles.shrink}>
              {withoutScheme(server)}
            </AppText>
            <AppText variant="label" ink="accent">
              Change
            </AppText>
          </Tappable>
        )}
        <Tappable
          role="link"
          aria-label="Privacy"
          onPress={() => router.push('/privacy')}
          style={styles.link}
        >
          <AppText variant="small" ink="secondary">
            Version {Constants.expoConfig?.version}
          </AppText>
          <AppText variant="label" ink="accent">
            Privacy
          </AppText>
        </Tappable>
      </View>
    </Doorway>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  foot: { alignItems: 'center' },
  link: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  shrink: { flexShrink: 1 },
});
