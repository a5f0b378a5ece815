import { useEffect, useEffectEvent, useState } from 'react';

/** Loads once on mount. Returns nulls until then; `signal` aborts on unmount. */
export function useTaskData<Data>(loadData: (signal: AbortSignal) => Promise<Data>): {
  data: Data | null;
  error: unknown;
} {
  const [result, setResult] = useState<{ data: Data | null; error: unknown }>({
    data: null,
    error: null,
  });
  const startLoading = useEffectEvent(loadData);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    startLoading(signal).then(
      data => signal.aborted || setResult({ data, error: null }),
      error => signal.aborted || setResult({ data: null, error }),
    );
    return () => abortController.abort();
  }, []);

  return result;
}
