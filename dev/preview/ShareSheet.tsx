import { useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { AppClient } from '../../src/data/appClient';
import type { PdfRequest } from '../../src/data/dependencies';
import { OverlayPanel } from '../../src/ui/pickers/OverlayPanel';
import { Button, Card, Stack, Text } from '../../src/ui/primitives';
import { spacing } from '../../src/ui/theme';
import { shareSheetStore } from '../fakes/shareSheet';

const PIXELS_PER_POINT = 96 / 72;
const MAX_PAGE_WIDTH = 360;

function PdfPreview({ html, fileName, widthPoints, heightPoints, marginPoints }: PdfRequest): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const pageWidth = Math.min(MAX_PAGE_WIDTH, useWindowDimensions().width - 2 * spacing.gutter);
  return (
    <>
      <Text variant="bodyStrong">{fileName}</Text>
      <iframe
        ref={frameRef}
        title="Report preview"
        sandbox="allow-same-origin allow-modals"
        srcDoc={html}
        style={{
          alignSelf: 'center',
          boxSizing: 'border-box',
          width: `${widthPoints}pt`,
          height: `${heightPoints}pt`,
          padding: `${marginPoints}pt`,
          zoom: pageWidth / (widthPoints * PIXELS_PER_POINT),
          border: 0,
          background: 'white',
        }}
      />
      <Button label="Print or save as PDF" onPress={() => frameRef.current?.contentWindow?.print()} />
    </>
  );
}

/** Stands in for the system's share sheet. */
export function ShareSheet({ client }: { client: AppClient }): ReactElement | null {
  const { items, close } = useStore(shareSheetStore);
  const item = items.at(-1);
  if (!item || !close) return null;
  return (
    <OverlayPanel client={client} title="Share sheet" onDone={close}>
      <Stack padding="gutter">
        {item.kind === 'pdf' ? (
          <PdfPreview {...item} />
        ) : (
          <Card>
            <Text selectable>{item.message}</Text>
          </Card>
        )}
      </Stack>
    </OverlayPanel>
  );
}
