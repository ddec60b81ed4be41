import { useRef, useState } from 'react';

import type { ActionResult, FailureReason } from '../../../data/appClient';
import { useIsSlow } from '../../hooks/useIsSlow';

interface PendingRequest {
  kind: 'requestCode' | 'verifyCode';
  send: () => Promise<ActionResult>;
  onSuccess?: () => void;
}

export interface SignInRequest {
  pendingKind: PendingRequest['kind'] | null;
  isSlow: boolean;
  failureReason: FailureReason | null;
  /** Ignored while another request is pending, unless that one is slow. */
  start: (request: PendingRequest) => void;
  /** Sends the pending request again. */
  retry: () => void;
  /** Clears the failure and ignores the result of the pending request. */
  reset: () => void;
}

/** Tracks the latest sign-in request. The result of a request that was replaced is ignored. */
export function useSignInRequest(): SignInRequest {
  const [pendingRequest, setPendingRequest] = useState<PendingRequest | null>(null);
  const [failureReason, setFailureReason] = useState<FailureReason | null>(null);
  const latestRequestRef = useRef<PendingRequest>(null);
  const isSlow = useIsSlow(pendingRequest);

  const setRequest = (request: PendingRequest | null): void => {
    latestRequestRef.current = request;
    setPendingRequest(request);
    setFailureReason(null);
  };

  const sendRequest = async (request: PendingRequest): Promise<void> => {
    setRequest(request);
    const result = await request.send();
    if (latestRequestRef.current !== request) return;
    setRequest(null);
    if (result.isSuccess) request.onSuccess?.();
    else setFailureReason(result.reason);
  };

  return {
    pendingKind: pendingRequest?.kind ?? null,
    isSlow,
    failureReason,
    start: (request) => {
      if (!latestRequestRef.current || isSlow) void sendRequest(request);
    },
    retry: () => {
      if (pendingRequest) void sendRequest({ ...pendingRequest });
    },
    reset: () => setRequest(null),
  };
}
