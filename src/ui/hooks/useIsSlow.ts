import { useEffect, useState } from 'react';

const SLOW_AFTER_MS = 15_000;

/** Returns true once `request` has been pending for 15 s. Pass a new object for each attempt, and null while idle. */
export function useIsSlow(request: object | null): boolean {
  const [slowRequest, setSlowRequest] = useState<object | null>(null);

  useEffect(() => {
    if (!request) return undefined;
    const timeout = setTimeout(() => setSlowRequest(request), SLOW_AFTER_MS);
    return () => clearTimeout(timeout);
  }, [request]);

  return request !== null && request === slowRequest;
}
