import { createContext } from 'react';

/** A screen's scrolling body reports here whether any content lies above its top edge. */
export const BodyScrollContext = createContext<((isScrolled: boolean) => void) | null>(null);
