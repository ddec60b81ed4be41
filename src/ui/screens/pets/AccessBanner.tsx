import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { useCanEdit } from '../../hooks';
import { Banner } from '../../primitives';

export const READ_ONLY_TEXT = {
  title: 'View only',
  message: 'You can log doses and health entries. To change pets and medications, ask the owner to turn on “Can edit”.',
};

/** Tells a member without "can edit" why the editing controls are missing. */
export function AccessBanner(): ReactElement | null {
  return useCanEdit() ? null : <Banner {...READ_ONLY_TEXT} tone="neutral" icon={Eye} />;
}
