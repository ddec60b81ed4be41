import { sumBy } from 'es-toolkit/math/sumBy';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';

import { formatCount } from '../../../domain/format';
import { getMetricTitle } from '../../../domain/metrics/metricText';
import type { ReportContent } from '../../../domain/report/reportContent';
import { ListGroup, ListRow, Section } from '../../primitives';
import { METRIC_ICONS } from '../metrics/metricIcons';

export function ReportSummary({ content }: { content: ReportContent }): ReactElement {
  const { medications, seriesList } = content;
  const doseCountsText = [
    `${sumBy(medications, ({ givenCount }) => givenCount)} given`,
    `${sumBy(medications, ({ skippedCount }) => skippedCount)} skipped`,
    `${sumBy(medications, ({ notLoggedCount }) => notLoggedCount)} not logged`,
  ].join(' · ');
  return (
    <Section title="In this report">
      <ListGroup>
        {medications.length > 0 && (
          <ListRow icon={Pill} title={formatCount(medications.length, 'medication')} subtitle={doseCountsText} />
        )}
        {seriesList.map(({ type, metrics }) => (
          <ListRow
            key={type}
            icon={METRIC_ICONS[type]}
            title={getMetricTitle(type)}
            value={formatCount(metrics.length, 'entry', 'entries')}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
