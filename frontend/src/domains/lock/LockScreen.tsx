import { countOf } from '@shelf-audit/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActionButton, Callout, Doorway, Field, Panel } from '@/components/ui';
import { forgetAccount, useUser } from '@/services/account';
import { signOut } from '../account/sign-out';
import { BIOMETRIC_TRIES, choosePassword, tryBiometrics, unlock, useLock } from './lock';
import { checkPassword } from './password-check';

const WARN_AT_TRIES_LEFT = 5;

function BiometricUnlock() {
  const { biometricMisses, prompting } = useLock();
  return (
    <Panel>
      {biometricMisses > 0 && (
        <Callout
          tone="warn"
          text={`Not recognised. ${countOf(BIOMETRIC_TRIES - biometricMisses, 'attempt')} left before the password is needed.`}
        />
      )}
      <ActionButton
        large
        label="Unlock with face or fingerprint"
        icon="finger-print"
        busy={prompting}
        onPress={() => void tryBiometrics()}
      />
      <ActionButton label="Use password" variant="ghost" onPress={choosePassword} />
    </Panel>
  );
}

async function unlockWith(password: string): Promise<void> {
  if (!password) throw new Error('Enter your password.');
  const { right, triesLeft } = await checkPassword(password);
  if (right) return unlock();
  if (triesLeft === 0) return forgetAccount({ expired: true });
  const warning =
    triesLeft <= WARN_AT_TRIES_LEFT
      ? ` ${countOf(triesLeft, 'attempt')} left before you are signed out.`
      : '';
  throw new Error(`Wrong password.${warning}`);
}

function PasswordUnlock() {
  const biometricsFailed = useLock((state) => state.biometricMisses >= BIOMETRIC_TRIES);
  const [password, setPassword] = useState('');
  // No variables and no time in the cache, which would otherwise hold the password.
  const attempt = useMutation({ mutationFn: () => unlockWith(password), gcTime: 0 });
  const submit = () => attempt.isPending || attempt.mutate();
  return (
    <Panel>
      {biometricsFailed && (
        <Callout tone="warn" text="Not recognised. Enter your password instead." />
      )}
      <Field
        label="Password"
        icon="lock-closed-outline"
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="go"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        error={attempt.error?.message}
      />
      <ActionButton large label="Unlock" busy={attempt.isPending} onPress={submit} />
    </Panel>
  );
}

export function LockScreen() {
  const { email } = useUser();
  const method = useLock((state) => state.method);
  const [leaving, setLeaving] = useState(false);
  return (
    <Doorway title="Locked" subtitle={email}>
      {method === 'biometrics' && <BiometricUnlock />}
      {method === 'password' && <PasswordUnlock />}
      {leaving ? (
        <Panel>
          <Callout
            tone="warn"
            text="Signing in again needs a connection. Anything not yet synced stays on this phone until you do."
          />
          <ActionButton label="Sign out" variant="dangerOutline" onPress={() => void signOut()} />
          <ActionButton label="Cancel" variant="ghost" onPress={() => setLeaving(false)} />
        </Panel>
      ) : (
        <ActionButton
          label="Use another account"
          variant="ghost"
          onPress={() => setLeaving(true)}
        />
      )}
    </Doorway>
  );
}
