import Activity from 'lucide-react-native/icons/activity';
import Bean from 'lucide-react-native/icons/bean';
import Brain from 'lucide-react-native/icons/brain';
import Droplet from 'lucide-react-native/icons/droplet';
import Frown from 'lucide-react-native/icons/frown';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Weight from 'lucide-react-native/icons/weight';
import Zap from 'lucide-react-native/icons/zap';

import type { MetricType } from '../../../domain/metrics/metric';
import type { Condition } from '../../../domain/pet';
import type { IconComponent } from '../../primitives';

export const METRIC_ICONS: Record<MetricType, IconComponent> = {
  weight: Weight,
  water_ml: GlassWater,
  glucose: Droplet,
  seizure: Zap,
  appetite: Utensils,
  urine: WavesHorizontal,
  vomiting: Frown,
};

export const CONDITION_ICONS: Record<Condition, IconComponent> = {
  kidneyDisease: Bean,
  diabetes: Syringe,
  epilepsy: Brain,
  hyperthyroidism: Activity,
};
