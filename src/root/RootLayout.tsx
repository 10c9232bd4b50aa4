import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { createQueryClient } from '@/api/query-client';
import { GestureRoot } from '@/ui/GestureRoot';
import { LookProvider } from '@/ui/theme/LookProvider';
import { InvitationGate } from '@/video/InvitationGate';
import { SessionGate } from './SessionGate';

export function RootLayout() {
  const [signedOutClient] = useState(() => createQueryClient());
  return (
    <GestureRoot>
      <QueryClientProvider client={signedOutClient}>
        <LookProvider>
          <InvitationGate>
            <SessionGate />
          </InvitationGate>
        </LookProvider>
      </QueryClientProvider>
    </GestureRoot>
  );
}
