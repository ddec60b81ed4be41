import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement } from 'react';

import { Banner, useAnnouncement, type BannerProps } from '../../primitives';
import { getFailureMessage } from '../../text';
import type { SignInRequest } from './useSignInRequest';

function getBanner({ isSlow, failureReason, retry }: SignInRequest): BannerProps | null {
  if (isSlow) {
    return {
      tone: 'warning',
      icon: Hourglass,
      title: 'This is taking longer than usual',
      message: 'You can keep waiting, or try again.',
      actions: [{ label: 'Try again', onPress: retry }],
    };
  }
  if (failureReason === 'unreachable') {
    return {
      tone: 'warning',
      icon: CloudOff,
      title: "Can't reach the server",
      message: 'Check your connection and try again.',
    };
  }
  return failureReason && { tone: 'danger', icon: CircleAlert, title: getFailureMessage(failureReason) };
}

/** Says that the request is slow, or why it failed. */
export function RequestStatus({ request }: { request: SignInRequest }): ReactElement | null {
  const banner = getBanner(request);
  useAnnouncement(banner?.title);

  return banner && <Banner {...banner} />;
}
