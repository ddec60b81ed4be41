import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState, type ReactElement } from 'react';

import { formatCount } from '../../../domain/format';
import { useAppState } from '../../hooks';
import { Icon, Row, Stack, Text, useAnnouncement } from '../../primitives';
import { MAX_FIXED_FONT_SCALE } from '../../theme';

/** A change that syncs within this time shows no banner, which would otherwise flash on every tap. */
const SYNC_GRACE_MS = 1500;
const OFFLINE_TEXT = "You're offline";

export function useIsSyncBannerVisible(): boolean {
  const isOffline = useAppState((state) => state.isOffline);
  const hasPendingChanges = useAppState(({ pendingChanges }) => pendingChanges.length > 0);
  const [isSlow, setIsSlow] = useState(false);
  if (isSlow && !hasPendingChanges) setIsSlow(false);
  if (!isSlow && hasPendingChanges && isOffline) setIsSlow(true);

  useEffect(() => {
    if (!hasPendingChanges) return undefined;
    const timeout = setTimeout(() => setIsSlow(true), SYNC_GRACE_MS);
    return () => clearTimeout(timeout);
  }, [hasPendingChanges]);

  return isOffline || isSlow;
}

/** Sits under the list, so that its coming and going moves no dose. */
export function SyncBanner(): ReactElement {
  const isOffline = useAppState((state) => state.isOffline);
  const changeCount = useAppState(({ pendingChanges }) => pendingChanges.length);
  useAnnouncement(isOffline ? OFFLINE_TEXT : null);
  return (
    <Row>
      <Icon icon={isOffline ? CloudOff : CloudUpload} color={isOffline ? 'warning' : 'accent'} />
      <Stack flex gap="none">
        <Row gap="none" justify="space-between" wrap>
          {isOffline && (
            <Text maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} variant="secondaryStrong">
              {OFFLINE_TEXT}
            </Text>
          )}
          {changeCount > 0 && (
            <Text
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              variant="secondaryStrong"
              color={isOffline ? 'warning' : 'text'}
            >
              {`${formatCount(changeCount, 'change')} waiting`}
            </Text>
          )}
        </Row>
        <Text maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} variant="secondary">
          {isOffline ? "Doses that others log won't show yet." : 'Saved on this phone, and being sent.'}
        </Text>
      </Stack>
    </Row>
  );
}
