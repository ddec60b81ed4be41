import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';

import { useClient } from '../hooks';
import { parseInviteLink } from './inviteLink';
import { navigationRef } from './navigationRef';
import type { SessionStage } from './RootNavigator';

interface InviteLink {
  inviteCode: string;
}

/**
 * Opens an invite link on JoinHousehold, or on Welcome while signed out. A link waits while `readyStage` is null or
 * `unnamed`, and is offered again after a sign-in that left the user in their own household.
 */
export function useInviteLink(readyStage: SessionStage | null): void {
  const { store } = useClient();
  const [link, setLink] = useState<InviteLink | null>(null);
  const welcomeLinkRef = useRef<InviteLink>(null);
  const completedLinkRef = useRef<InviteLink>(null);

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
    if (!link || link === completedLinkRef.current) return;
    if (readyStage === 'signedOut') {
      welcomeLinkRef.current = link;
      navigationRef.navigate('Welcome', link);
    } else if (readyStage === 'signedIn') {
      completedLinkRef.current = link;
      const { data, user } = store.getState();
      const wasRedeemedAtSignIn = link === welcomeLinkRef.current && data?.household.ownerId !== user?.id;
      if (!wasRedeemedAtSignIn) navigationRef.navigate('JoinHousehold', link);
    }
  }, [link, readyStage, store]);
}
