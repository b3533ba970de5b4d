import type { Audit } from '@shelf-audit/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { keys, queryClient } from '@/services/cache';
import { uuid } from '@/testing/fixtures';
import { renderSignedIn } from '@/testing/render';
import { standInServer } from '@/testing/server';
import type { OutboxItem } from '../../outbox';
import { useOutboxState } from '../../outbox/runtime';
import { AuditScreen } from '../AuditScreen';

export const AUDIT_ID = uuid(20);
export const AUDIT_PATH = `/audits/${AUDIT_ID}`;

// A picture's cache timer would keep Jest from exiting.
afterAll(() => queryClient.clear());

interface Start {
  /** The server's answer each time that it is asked. */
  audit?: Audit | (() => unknown);
  handlers?: Parameters<typeof standInServer>[0];
  outbox?: OutboxItem[];
  readOnly?: string;
}

/** For a test file that mocks expo-router with `./router`. Returns the requests made. */
export function openAudit({ audit, handlers, outbox = [], readOnly }: Start) {
  jest
    .mocked(useLocalSearchParams)
    .mockReturnValue({ id: AUDIT_ID, ...(readOnly && { readOnly }) });
  useOutboxState.setState({ loaded: true, items: outbox });
  queryClient.setQueryData(keys.picture('/preview'), 'file:///preview.jpg');
  const requests = standInServer({
    [`GET ${AUDIT_PATH}`]: typeof audit === 'function' ? audit : () => audit,
    ...handlers,
  });
  renderSignedIn(<AuditScreen />);
  return requests;
}

export const button = (name: string | RegExp) => screen.queryByRole('button', { name });

export async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}
