import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';

import { parseInviteLink } from './inviteLink';
import { navigationRef } from './navigationRef';
import type { SessionStage } from './RootNavigator';

interface InviteLink {
  inviteCode: string;
}

/** Opens an invite link on JoinHousehold, or on Welcome while signed out. It waits until one of the two exists. */
export function useInviteLink(readyStage: SessionStage | null): void {
  const [link, setLink] = useState<InviteLink | null>(null);
  const openedLinkRef = useRef<InviteLink>(null);

  useEffect(() => {
    const receiveUrl = (url: string | null): void => {
      const inviteCode = url && parseInviteLink(url);
      if (inviteCode) setLink({ inviteCode });
    };
    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!link || link === openedLinkRef.current || readyStage === null || readyStage === 'unnamed') return;
    openedLinkRef.current = link;
    navigationRef.navigate(readyStage === 'signedOut' ? 'Welcome' : 'JoinHousehold', link);
  }, [link, readyStage]);
}
