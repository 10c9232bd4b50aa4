import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createQueryClient } from '@/api/query-client';
import { LookProvider } from '@/ui/theme/LookProvider';
import { SessionGate } from './SessionGate';

export function RootLayout() {
  const [signedOutClient] = useState(() => createQueryClient());
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={signedOutClient}>
        <LookProvider>
          <SessionGate />
        </LookProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
