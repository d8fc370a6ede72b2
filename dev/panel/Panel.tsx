import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { JSX } from 'react';
import { ApplicationsSection } from './ApplicationsSection';
import { InboxSection } from './InboxSection';
import { LoansSection } from './LoansSection';
import { PaymentsSection } from './PaymentsSection';
import { PhoneSection } from './PhoneSection';
import { RequestsSection } from './RequestsSection';
import './panel.css';

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { refetchInterval: 1500, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

export function Panel(): JSX.Element {
  return (
    <QueryClientProvider client={queryClient}>
      <main className="panel">
        <div>
          <h1>Lunas dev panel</h1>
          <InboxSection />
          <PhoneSection />
        </div>
        <div>
          <h1>Back office</h1>
          <PaymentsSection />
          <ApplicationsSection />
          <LoansSection />
          <RequestsSection />
        </div>
      </main>
    </QueryClientProvider>
  );
}
