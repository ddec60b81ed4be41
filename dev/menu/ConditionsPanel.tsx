import CameraOff from 'lucide-react-native/icons/camera-off';
import ClockIcon from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { getLocalDate, getLocalTime } from '../../src/domain/time';
import { Chip, ChipGroup, ListGroup, ListRow, Row, Section, SwitchRow } from '../../src/ui/primitives';
import type { DevPhone } from '../devPhone';

const CLOCK_STEP_MINUTES = { '−1 h': -60, '+10 min': 10, '+1 h': 60, '+1 day': 24 * 60 };
const TIME_ZONE_OPTIONS = [
  { label: 'System zone', value: null },
  { label: 'New York', value: 'America/New_York' },
  { label: 'London', value: 'Europe/London' },
  { label: 'Tokyo', value: 'Asia/Tokyo' },
];

export function ConditionsPanel({ phone }: { phone: DevPhone }): ReactElement {
  const { settings, clock, client } = phone;
  const { isOffline, isCameraDenied, timeZone } = useStore(settings);
  const { nowMs, deviceTimeZone } = useStore(client.store);
  return (
    <Section title="Phone">
      <ListGroup>
        <SwitchRow
          icon={WifiOff}
          title="Offline"
          value={isOffline}
          onChange={(value) => settings.setState({ isOffline: value })}
        />
        {Platform.OS === 'web' && (
          <SwitchRow
            icon={CameraOff}
            title="Camera denied"
            value={isCameraDenied}
            onChange={(value) => settings.setState({ isCameraDenied: value })}
          />
        )}
        <ListRow
          icon={ClockIcon}
          title="Clock"
          subtitle={deviceTimeZone}
          value={`${getLocalDate(nowMs, deviceTimeZone)} ${getLocalTime(nowMs, deviceTimeZone)}`}
        />
      </ListGroup>
      <Row gap="sm" wrap>
        {Object.entries(CLOCK_STEP_MINUTES).map(([label, minuteCount]) => (
          <Chip key={label} label={label} onPress={() => clock.advanceMinutes(minuteCount)} />
        ))}
        <Chip label="Real time" onPress={() => settings.setState({ clockOffsetMs: 0, fixedNowMs: null })} />
      </Row>
      <ChipGroup
        aria-label="Time zone"
        options={TIME_ZONE_OPTIONS}
        value={timeZone}
        onChange={(value) => settings.setState({ timeZone: value })}
      />
    </Section>
  );
}
