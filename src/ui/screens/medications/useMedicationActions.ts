import { useNavigation } from '@react-navigation/native';

import { getEffectiveFrom, type Medication } from '../../../domain/medications/medication';
import { useAction, useClient, useTimeZone } from '../../hooks';
import { useConfirm, useToast } from '../../primitives';

interface MedicationActions {
  stopMedication: () => Promise<void>;
  resumeMedication: () => Promise<void>;
  deleteMedication: () => Promise<void>;
}

export function useMedicationActions({ id: medicationId, name }: Medication): MedicationActions {
  const navigation = useNavigation();
  const client = useClient();
  const timeZone = useTimeZone();
  const confirm = useConfirm();
  const showToast = useToast();
  const { runAction } = useAction();

  const setActive = async (active: boolean): Promise<void> => {
    const effectiveFrom = getEffectiveFrom(client.dependencies.clock.getNowMs(), timeZone);
    const isSaved = await runAction(() =>
      client.submitChange({ type: 'updateMedication', medicationId, fields: {}, schedule: { active }, effectiveFrom }),
    );
    if (isSaved) showToast({ message: `${name} ${active ? 'resumed' : 'stopped'}` });
  };

  return {
    resumeMedication: () => setActive(true),
    stopMedication: async () => {
      const isConfirmed = await confirm({
        title: `Stop ${name}?`,
        message: 'Its doses and reminders stop on every phone. The history stays, and you can resume it at any time.',
        confirmLabel: 'Stop',
      });
      if (isConfirmed) await setActive(false);
    },
    deleteMedication: async () => {
      const isConfirmed = await confirm({
        title: `Delete ${name}?`,
        message:
          "Its schedule, stock, reminders and record of missed doses are removed for everyone. Logged doses stay in the history. This can't be undone.",
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (!isConfirmed || !(await runAction(() => client.submitChange({ type: 'deleteMedication', medicationId }))))
        return;
      navigation.goBack();
      showToast({ message: `${name} deleted` });
    },
  };
}
