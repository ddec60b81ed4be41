import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Droplet from 'lucide-react-native/icons/droplet';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ComponentProps, ReactElement } from 'react';

import type { MedicationForm } from '../../domain/medications/medication';
import { IconBadge, type IconComponent } from '../primitives';

const MEDICATION_FORM_ICONS: Record<MedicationForm, IconComponent> = {
  pill: Pill,
  liquid: Droplet,
  injection: Syringe,
  other: BriefcaseMedical,
};

type MedicationIconProps = Omit<ComponentProps<typeof IconBadge>, 'icon'> & { form: MedicationForm };

export function MedicationIcon({ form, ...props }: MedicationIconProps): ReactElement {
  return <IconBadge {...props} icon={MEDICATION_FORM_ICONS[form]} />;
}
