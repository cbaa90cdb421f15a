import type { LucideIcon } from 'lucide-react-native';

/** One choice among a few. */
export interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | null;
  onChange: (value: Value) => void;
}
