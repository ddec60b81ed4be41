import type { ReactElement } from 'react';
import type { AppClient } from '../../src/data/appClient';
import { App } from '../../src/ui/App';
import { PickerHost } from '../../src/ui/pickers/PickerHost';
import { BrowserPickerInput } from './BrowserPickerInput';
import { ShareSheet } from './ShareSheet';

/** The browser's counterpart of `PhoneRoot`. */
export function PreviewRoot({ client }: { client: AppClient }): ReactElement {
  return (
    <>
      <App client={client} />
      <PickerHost client={client} Input={BrowserPickerInput} />
      <ShareSheet client={client} />
    </>
  );
}
