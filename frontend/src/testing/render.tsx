import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Confirmable, NoticeOutlet } from '@/components/ui';
import { useAccount } from '@/services/account';
import { queryClient } from '@/services/cache';
import { anAccount } from './fixtures';

export function Providers({ children }: { children: ReactNode }) {
  return (
    <QueryClientProvider client={queryClient}>
      <Confirmable>{children}</Confirmable>
      <NoticeOutlet />
    </QueryClientProvider>
  );
}

export function renderSignedIn(screen: ReactElement, account = anAccount()) {
  useAccount.setState({ restored: true, account });
  return render(screen, { wrapper: Providers });
}
