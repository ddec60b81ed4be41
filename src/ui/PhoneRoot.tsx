import type { ReactElement } from 'react';

import type { AppClient } from '../data/appClient';
import { App } from './App';
import { IosPickerInput } from './pickers/IosPickerInput';
import { PickerHost } from './pickers/PickerHost';

/** The root component on a phone: the app, and above it the iOS date and time picker. */
export function PhoneRoot({ client }: { client: AppClient }): ReactElement {
  return (
    <>
      <App client={client} />
      <PickerHost client={client} Input={IosPickerInput} />
    </>
  );
}
