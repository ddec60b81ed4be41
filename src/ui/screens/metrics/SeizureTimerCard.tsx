import CircleStop from 'lucide-react-native/icons/circle-stop';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatSeconds } from '../../../domain/metrics/metricText';
import { useClient, useFormatter } from '../../hooks';
import { Banner, Button, Card, Row, Stack, Text, useConfirm } from '../../primitives';
import type { SeizureTimer } from './useSeizureTimer';

const TICK_INTERVAL_MS = 250;

function ElapsedTime({ startMs }: { startMs: number }): ReactElement {
  const { clock } = useClient().dependencies;
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(clock.getNowMs()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock]);

  const elapsedSec = Math.max(0, Math.floor((nowMs - startMs) / 1000));
  return (
    <Text variant="display" align="center" role="timer" aria-label={formatSeconds(elapsedSec)}>
      {`${Math.floor(elapsedSec / 60)}:${String(elapsedSec % 60).padStart(2, '0')}`}
    </Text>
  );
}

export function SeizureTimerCard({ timer }: { timer: SeizureTimer }): ReactElement {
  const formatter = useFormatter();
  const confirm = useConfirm();

  const discardTimer = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Discard the timer?',
      message: 'The measured time will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed) timer.clear();
  };

  if (timer.startMs === null) return <Button label="Start timer" icon={Timer} variant="tinted" onPress={timer.start} />;
  if (timer.durationSec !== null) {
    return (
      <Banner
        icon={Timer}
        title={`Timed ${formatSeconds(timer.durationSec)}`}
        message="Kept on this phone until you save it."
        actions={[{ label: 'Discard timer', onPress: discardTimer }]}
      />
    );
  }
  return (
    <Card tone="warning">
      <Stack gap="xs">
        <ElapsedTime startMs={timer.startMs} />
        <Text variant="secondary" align="center">
          {`Started at ${formatter.formatTime(timer.startMs)}.\nIt keeps running if you leave the app.`}
        </Text>
      </Stack>
      <Row gap="sm" wrap>
        <Button label="Cancel timer" variant="secondary" onPress={discardTimer} style={styles.button} />
        <Button label="Stop timer" icon={CircleStop} onPress={timer.stop} style={styles.button} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
