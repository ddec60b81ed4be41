import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '../../../primitives';

const FIELD_MIN_WIDTH = 112;

/** Puts fields side by side, or under each other when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: FIELD_MIN_WIDTH * fontScale };
  return (
    <Row align="flex-start" wrap>
      {Children.map(children, (child) => child && <View style={fieldStyle}>{child}</View>)}
    </Row>
  );
}
