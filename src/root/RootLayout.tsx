import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createQueryClient } from '@/api/query-client';
import { LookProvider } from '@/ui/theme/LookProvider';
import { InvitationGate } from '@/video/InvitationGate';
import { SessionGate } from './SessionGate';

export function RootLayout() {
  const [signedOutClient] = useState(() => createQueryClient());
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={signedOutClient}>
        <LookProvider>
          <InvitationGate>
            <SessionGate />
          </InvitationGate>
        </LookProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
