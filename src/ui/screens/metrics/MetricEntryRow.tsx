import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { getAuthorName } from '../../../domain/householdData';
import type { Metric, MetricUnit } from '../../../domain/metrics/metric';
import { describeMetric } from '../../../domain/metrics/metricText';
import { getLocalDate } from '../../../domain/time';
import { MemberAvatar } from '../../components';
import { useAppState, useFormatter, useHouseholdSelector, useToday, useUser } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { Badge, ListRow } from '../../primitives';
import { describeDay } from '../../text';

/** Only the entry's author can open it to edit or delete it. */
export function MetricEntryRow({ metric, unit }: { metric: Metric; unit: MetricUnit | null }): ReactElement {
  const { id, petId, byUserId, recordedAt, note } = metric;
  const navigation = useNavigation<RootNavigation>();
  const formatter = useFormatter();
  const today = useToday();
  const isAuthor = useUser().id === byUserId;
  const authorName = useHouseholdSelector((data) => getAuthorName(data, byUserId));
  const isUnsynced = useAppState(({ pendingChanges }) =>
    pendingChanges.some(({ payload }) => 'metricId' in payload && [payload.metricId, payload.changeId].includes(id)),
  );

  const title = describeMetric(metric, formatter, unit);
  const dayText = describeDay(getLocalDate(recordedAt, formatter.timeZone), today, formatter);
  const typedText = metric.unit === unit ? '' : ` · entered as ${describeMetric(metric, formatter)}`;
  const details = `${dayText}, ${formatter.formatTime(recordedAt)} · ${authorName}${typedText}`;
  const subtitle = note ? `${details}\n${note}` : details;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={`Edit: ${title}, ${subtitle}${isUnsynced ? ', not synced yet' : ''}`}
      leading={<MemberAvatar userId={byUserId} size={32} />}
      trailing={isUnsynced ? <Badge label="Waiting" tone="neutral" icon={CloudUpload} /> : undefined}
      onPress={isAuthor ? () => navigation.navigate('LogMetric', { petId, metricId: id }) : undefined}
    />
  );
}
