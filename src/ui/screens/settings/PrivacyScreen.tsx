import Camera from 'lucide-react-native/icons/camera';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Screen } from '../../primitives';
import { Statement, type StatementPoint } from './Statement';

const POINTS: StatementPoint[] = [
  {
    icon: Database,
    title: 'What we store',
    text: "Your email address and name, your household's time zone and plan, and the pets, photos, medications, doses and health entries that you add. Each phone also has a random ID and a notification token, so that a logged dose can silence its reminder.",
  },
  {
    icon: Eye,
    title: 'Who sees it',
    text: 'The members of your household see its records and your name, but not your email address. A report is made on your phone and goes only where you share it. A reminder shows the pet and medication on your lock screen.',
  },
  {
    icon: Server,
    title: 'Where it is kept',
    text: 'On Google Firebase, with a copy on your phone so that the app works offline. Signing out removes that copy.',
  },
  {
    icon: KeyRound,
    title: 'Signing in',
    text: 'We email you only sign-in codes, through our mail provider. So that nobody can guess a code, we count recent attempts by email and network address, in scrambled form.',
  },
  {
    icon: Camera,
    title: 'Camera and photos',
    text: 'Dosetail gets only the picture that you take or choose for a pet. It never asks for your location or contacts.',
  },
  {
    icon: Trash,
    title: 'Deleting',
    text: 'Deleting a pet erases its records. Deleting your account erases your name, address and phones. What you logged in a household that others still use stays there, as “Former member”.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <Statement
        icon={ShieldCheck}
        heading="No ads, no tracking"
        summary="Dosetail collects no advertising or analytics identifiers, and never sells your pet's health data."
        points={POINTS}
      />
    </Screen>
  );
}
