import '../global.css';
import { StoredOrdersGuard } from '@features/orders';
import { ReportOutbox } from '@features/reports';
import { SearchIndexer } from '@features/search';
import { AppFrame } from '@shared/frame';

export { CrashScreen as ErrorBoundary } from '@shared/frame';

// A screen that is opened by its link has Home behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppFrame>
      <ReportOutbox />
      <SearchIndexer />
      <StoredOrdersGuard />
    </AppFrame>
  );
}
