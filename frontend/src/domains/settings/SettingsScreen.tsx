import { countOf } from '@shelf-audit/core';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import {
  ActionButton,
  AppText,
  askToConfirm,
  ListRow,
  notify,
  Page,
  Panel,
  Pill,
  Rule,
  SectionLabel,
} from '@/components/ui';
import { serverAddress, useUser } from '@/services/account';
import { withoutScheme } from '../account/server-address';
import { signOut } from '../account/sign-out';
import { QueueList, SyncBadge, useOutbox } from '../outbox';
import { LockSettings } from './LockSettings';

export function SettingsScreen() {
  const user = useUser();
  const waiting = useOutbox().length;

  async function confirmSignOut() {
    const confirmed = await askToConfirm({
      title: 'Sign out?',
      message: waiting
        ? `${countOf(waiting, 'item')} not yet synced will stay on this phone, to be sent when you sign in again.`
        : 'Signing in again needs a connection.',
      confirmLabel: 'Sign out',
      danger: true,
    });
    if (confirmed)
      await signOut().catch((error: unknown) =>
        notify.failure("The sign-in wasn't removed from this phone", error),
      );
  }

  return (
    <Page title="Settings" action={<SyncBadge />}>
      <Panel>
        <ListRow icon="person" title={user.name} detail={user.email} />
        <Rule />
        <ListRow
          icon="business"
          title={user.orgName}
          detail={user.role === 'supervisor' ? 'Supervisor' : 'Field rep'}
          trailing={user.demo && <Pill label="Demo" tone="accent" />}
        />
      </Panel>

      <SectionLabel>Sync queue</SectionLabel>
      <QueueList />

      <SectionLabel>Lock</SectionLabel>
      <LockSettings />

      <SectionLabel>About</SectionLabel>
      <Panel>
        <ListRow
          title="Privacy"
          detail="What is collected, and who sees it"
          onPress={() => router.push('/privacy')}
        />
        <Rule />
        <ListRow
          title="Server"
          detail={`${withoutScheme(serverAddress())}\nSign out to change it.`}
        />
      </Panel>

      <ActionButton
        label="Sign out"
        icon="log-out-outline"
        variant="dangerOutline"
        onPress={() => void confirmSignOut()}
      />
      <AppText variant="caption" ink="secondary" centered>
        Shelf Audit {Constants.expoConfig?.version}
      </AppText>
    </Page>
  );
}
