import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { useCanEdit } from '../../hooks';
import { Banner, ErrorText } from '../../primitives';

export const READ_ONLY_TEXT = {
  title: 'View only',
  message: 'You can log doses and health entries. To change pets and medications, ask the owner to turn on “Can edit”.',
};

/** Tells a member without "can edit" why the editing controls are missing. */
export function AccessBanner(): ReactElement | null {
  return useCanEdit() ? null : <Banner {...READ_ONLY_TEXT} tone="neutral" icon={Eye} />;
}

/** Goes in an editor's footer, where it explains the disabled Save button at any scroll position. */
export function AccessError(): ReactElement | null {
  return useCanEdit() ? null : <ErrorText message="To save, ask the owner to turn on “Can edit”." />;
}
