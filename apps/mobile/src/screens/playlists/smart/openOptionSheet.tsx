import { ActionSheet } from '../../../components/ui/ActionSheet';
import { openOverlay } from '../../../stores/overlayStore';

interface OptionSheet<Option> {
  title: string;
  options: readonly Option[];
  selectedOption: Option;
  getLabel: (option: Option) => string;
  onChoose: (option: Option) => void;
}

export function openOptionSheet<Option>({
  title,
  options,
  selectedOption,
  getLabel,
  onChoose,
}: OptionSheet<Option>): void {
  const actions = options.map((option) => ({
    label: getLabel(option),
    isSelected: option === selectedOption,
    onPress: () => onChoose(option),
  }));
  openOverlay(<ActionSheet title={title} actions={actions} />);
}
