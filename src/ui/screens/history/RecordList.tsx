import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BodyScrollContext } from '../../primitives';
import { sizes, spacing } from '../../theme';

type RecordListProps<Item> = Omit<FlashListProps<Item>, 'contentContainerStyle'> & { bottomInset?: number };

/** The body of a `Screen` with `scroll={false}`: a recycling list with the margins of a scrolling screen. */
export function RecordList<Item>({ bottomInset = 0, ...props }: RecordListProps<Item>): ReactElement {
  const setIsScrolled = useContext(BodyScrollContext);
  return (
    <View style={styles.column}>
      <FlashList
        {...props}
        onScroll={({ nativeEvent }) => setIsScrolled?.(nativeEvent.contentOffset.y > 0)}
        // The header selects the rows, so the list must not scroll to follow them.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.content, paddingBottom: bottomInset + spacing.xxl }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
