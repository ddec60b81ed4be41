import type { ReactElement } from 'react';

import { Card, Icon, IconBadge, type IconComponent, Row, Stack, Text } from '../../primitives';
import type { Tone } from '../../theme';

export interface StatementPoint {
  icon: IconComponent;
  title: string;
  text: string;
}

interface StatementProps {
  icon: IconComponent;
  tone?: Tone;
  heading: string;
  summary: string;
  points: StatementPoint[];
}

/** The body of a screen that explains something: a heading and summary above a card of points. */
export function Statement({ icon, tone = 'accent', heading, summary, points }: StatementProps): ReactElement {
  return (
    <>
      <Stack align="center">
        <IconBadge icon={icon} tone={tone} size="lg" />
        <Text variant="heading" role="heading" align="center">
          {heading}
        </Text>
        <Text color="textSubtle" align="center">
          {summary}
        </Text>
      </Stack>
      <Card gap="xl">
        {points.map((point) => (
          <Row key={point.title} align="flex-start">
            <Icon icon={point.icon} color={tone === 'accent' ? 'accent' : 'textSubtle'} />
            <Stack flex gap="xs">
              <Text variant="bodyStrong" role="heading">
                {point.title}
              </Text>
              <Text color="textSubtle">{point.text}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </>
  );
}
