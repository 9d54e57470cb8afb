import { useState } from 'react';

import { resolveApiUrl } from '../network/client';

/** The address of `page`, one of `LEGAL_PAGES`, and its `status`: loading, loaded or failed. */
export function useLegalPage(page) {
  const [status, setStatus] = useState('loading');

  return {
    url: resolveApiUrl(`/legal/${page}`),
    status,
    // A web view also reports an error page as loaded.
    markLoaded: () => setStatus((current) => (current === 'failed' ? current : 'loaded')),
    markFailed: () => setStatus('failed'),
    retryLoad: () => setStatus('loading')
  };
}
