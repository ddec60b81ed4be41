import BellRing from 'lucide-react-native/icons/bell-ring';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Screen } from '../../primitives';
import { DISCLAIMER } from '../../text';
import { Statement, type StatementPoint } from './Statement';

const POINTS: StatementPoint[] = [
  {
    icon: NotebookPen,
    title: 'It records what you enter',
    text: "Dosetail doesn't suggest or check a dose, interpret a reading or name a diagnosis.",
  },
  {
    icon: BellRing,
    title: 'A reminder can be late or missing',
    text: "Your phone's battery and notification settings can hold one back. Don't rely on reminders alone for a critical medication.",
  },
  {
    icon: Users,
    title: 'An offline phone can be out of date',
    text: "A dose shows up for the others only once both phones are online. If you aren't sure it was given, ask before you give it.",
  },
  {
    icon: Phone,
    title: 'When in doubt, call your vet',
    text: 'Call your vet or an emergency clinic if your pet seems unwell, or may have missed a dose or had one twice.',
  },
];

export function DisclaimerScreen(): ReactElement {
  return (
    <Screen title="Disclaimer">
      <Statement icon={Stethoscope} heading="An organizer, not a vet" summary={DISCLAIMER} points={POINTS} />
    </Screen>
  );
}
