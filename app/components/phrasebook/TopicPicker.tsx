import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Pill from 'lucide-react-native/icons/pill';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { ChipPicker } from '@/components/ui/ChipPicker';
import type { ChoiceProps } from '@/components/ui/choice';
import { type Topic, TOPICS } from '@/constants/phrasebook';
import { phrasebookWording } from '@/constants/wording/phrasebook';
import { useWording } from '@/hooks/useWording';

const ICONS: Record<Topic, LucideIcon> = {
  greetings: Hand,
  emergencies: Siren,
  pharmacy: Pill,
  eating: Utensils,
  understanding: MessageCircleQuestionMark,
  directions: Signpost,
  transport: Bus,
  hotel: BedDouble,
  shopping: ShoppingBag,
  doctor: Stethoscope,
  people: Users,
  work: Briefcase,
};

export function TopicPicker(props: Pick<ChoiceProps<Topic>, 'value' | 'onChange'>): ReactElement {
  const words = useWording(phrasebookWording);
  const options = TOPICS.map((value) => ({ value, label: words.topics[value], icon: ICONS[value] }));
  return <ChipPicker label={words.topic} options={options} {...props} />;
}
