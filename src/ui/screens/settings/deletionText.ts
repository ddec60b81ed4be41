import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import House from 'lucide-react-native/icons/house';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserX from 'lucide-react-native/icons/user-x';

import { formatCount } from '../../../domain/format';
import type { User } from '../../../domain/household';
import { getAuthorName, type HouseholdData, listMembers, listPets } from '../../../domain/householdData';
import type { StatementPoint } from './Statement';
import { describeUnsyncedChanges } from './unsyncedText';

/** Returns what deleting `user`'s account does. Ownership passes to the earliest-joined other member. */
export function listDeletionEffects(data: HouseholdData, user: User, pendingChangeCount: number): StatementPoint[] {
  const isOwner = data.household.ownerId === user.id;
  const successor = listMembers(data).find(({ userId }) => userId !== user.id);
  const petCount = listPets(data).length;

  const effects: (StatementPoint | false | undefined)[] = [
    {
      icon: UserX,
      title: 'Your name and email address are erased',
      text: `${user.email} is signed out on every phone, and its reminders stop.`,
    },
    !successor && {
      icon: House,
      title: 'Your household is deleted',
      text:
        petCount > 0
          ? `That includes ${formatCount(petCount, 'pet')}, with every medication, dose and health entry.`
          : 'It has no pets and no other members.',
    },
    isOwner &&
      successor && {
        icon: Crown,
        title: `${getAuthorName(data, successor.userId)} becomes the owner`,
        text: 'The household keeps its pets, medications and history.',
      },
    successor && {
      icon: NotebookPen,
      title: 'What you logged stays with the household',
      text: 'Your doses and health entries will read “Former member”.',
    },
    !isOwner &&
      user.ownedHouseholdId !== null && {
        icon: House,
        title: 'Your own household is deleted',
        text: 'That is the one you had before you joined this one, with any pets and records in it.',
      },
    pendingChangeCount > 0 && {
      icon: CloudOff,
      title: 'Unsynced changes are lost',
      text: describeUnsyncedChanges(pendingChangeCount).trim(),
    },
    isOwner &&
      data.household.tier !== 'free' && {
        icon: CreditCard,
        title: "A subscription isn't cancelled",
        text: 'If you pay for Dosetail through your app store, cancel it there too.',
      },
  ];
  return effects.filter((effect) => !!effect);
}
