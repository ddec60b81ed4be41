import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './Stack';

const DEFAULT_FIELD_MIN_WIDTH = 112;

interface FieldRowProps {
  /** The width below which the fields stack, at the default text size. */
  fieldMinWidth?: number;
  children: ReactNode;
}

/** Puts fields side by side, or under each other when the text is large. */
export function FieldRow({ fieldMinWidth = DEFAULT_FIELD_MIN_WIDTH, children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: fieldMinWidth * fontScale };
  return (
    <Row align="flex-start" wrap>
      {Children.map(children, (child) => child && <View style={fieldStyle}>{child}</View>)}
    </Row>
  );
}
