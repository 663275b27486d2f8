import type { SmartField, SmartOperator } from '@linnet/core/playlists';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import Feather from 'lucide-react-native/icons/feather';
import FileMusic from 'lucide-react-native/icons/file-music';
import Folder from 'lucide-react-native/icons/folder';
import Guitar from 'lucide-react-native/icons/guitar';
import Heart from 'lucide-react-native/icons/heart';
import Repeat from 'lucide-react-native/icons/repeat';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';

type Operators = readonly [SmartOperator, ...SmartOperator[]];

const EQUALITY: Operators = ['is', 'isNot'];
const NAME_OPERATORS: Operators = [...EQUALITY, 'contains', 'doesNotContain'];
const DATE_OPERATORS: Operators = ['isInLast', 'isNotInLast'];

interface RuleField {
  label: string;
  icon: LucideIcon;
  valueKind: 'choice' | 'number' | 'period' | 'boolean';
  /** A new rule has the first one. */
  operators: Operators;
}

/** In the order of the Add rule sheet. */
export const RULE_FIELDS: Record<SmartField, RuleField> = {
  artist: { label: 'Artist', icon: UserRound, valueKind: 'choice', operators: NAME_OPERATORS },
  genre: { label: 'Genre', icon: Guitar, valueKind: 'choice', operators: NAME_OPERATORS },
  composer: { label: 'Composer', icon: Feather, valueKind: 'choice', operators: NAME_OPERATORS },
  year: {
    label: 'Year',
    icon: Calendar,
    valueKind: 'number',
    operators: ['isBetween', ...EQUALITY, 'isLessThan', 'isGreaterThan'],
  },
  format: { label: 'Format', icon: FileMusic, valueKind: 'choice', operators: EQUALITY },
  directory: { label: 'Folder', icon: Folder, valueKind: 'choice', operators: EQUALITY },
  dateAdded: {
    label: 'Date added',
    icon: CalendarPlus,
    valueKind: 'period',
    operators: DATE_OPERATORS,
  },
  playCount: {
    label: 'Play count',
    icon: Repeat,
    valueKind: 'number',
    operators: ['isGreaterThan', 'isLessThan', ...EQUALITY, 'isBetween'],
  },
  lastPlayed: { label: 'Last played', icon: Clock, valueKind: 'period', operators: DATE_OPERATORS },
  favorite: { label: 'Favorite', icon: Heart, valueKind: 'boolean', operators: EQUALITY },
  onDevice: { label: 'On this phone', icon: Smartphone, valueKind: 'boolean', operators: EQUALITY },
};
