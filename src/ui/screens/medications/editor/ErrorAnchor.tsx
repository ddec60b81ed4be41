import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type ScrollView } from 'react-native';

import { Stack } from '../../../primitives';
import { spacing } from '../../../theme';

interface ScrollRequest {
  fieldName: string | null;
  scrollToAnchor: (anchor: View) => void;
}

const ScrollRequestContext = createContext<ScrollRequest | null>(null);

interface ErrorScrollAreaProps {
  scrollRef: RefObject<ScrollView | null>;
  /** The field to scroll to. Its anchor may mount later, when a collapsed part expands. */
  fieldName: string | null;
  onScrolled: () => void;
  children: ReactNode;
}

/** Must be the only child of the scroll view, because anchors are measured from its top. */
export function ErrorScrollArea({ scrollRef, fieldName, onScrolled, children }: ErrorScrollAreaProps): ReactElement {
  const areaRef = useRef<View>(null);
  const request = useMemo<ScrollRequest>(
    () => ({
      fieldName,
      scrollToAnchor: (anchor) => {
        if (!areaRef.current) return;
        anchor.measureLayout(areaRef.current, (_, top) => scrollRef.current?.scrollTo({ y: top - spacing.xxl }));
        onScrolled();
      },
    }),
    [fieldName, onScrolled, scrollRef],
  );
  return (
    <ScrollRequestContext value={request}>
      <View ref={areaRef} collapsable={false}>
        <Stack gap="xl">{children}</Stack>
      </View>
    </ScrollRequestContext>
  );
}

/** Marks the position of the fields named in `fieldNames`. */
export function ErrorAnchor({ fieldNames, children }: { fieldNames: string[]; children: ReactNode }): ReactElement {
  const request = useContext(ScrollRequestContext);
  const anchorRef = useRef<View>(null);
  const isTarget = fieldNames.some((fieldName) => fieldName === request?.fieldName);

  useEffect(() => {
    if (isTarget && anchorRef.current) request?.scrollToAnchor(anchorRef.current);
  }, [isTarget, request]);

  return (
    <View ref={anchorRef} collapsable={false}>
      {children}
    </View>
  );
}
