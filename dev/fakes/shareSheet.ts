import { createStore } from 'zustand/vanilla';
import type { PdfRequest } from '../../src/data/dependencies';

export type SharedItem = { kind: 'text'; message: string } | ({ kind: 'pdf' } & PdfRequest);

interface ShareSheetState {
  /** Everything shared since the page loaded, oldest first. */
  items: SharedItem[];
  /** Set while the sheet shows the last item. */
  close: (() => void) | null;
}

export const shareSheetStore = createStore<ShareSheetState>(() => ({ items: [], close: null }));

/** Resolves when the user closes the sheet. */
export function openShareSheet(item: SharedItem): Promise<void> {
  return new Promise((resolve) => {
    const close = (): void => {
      shareSheetStore.setState({ close: null });
      resolve();
    };
    shareSheetStore.setState(({ items }) => ({ items: [...items, item], close }));
  });
}
