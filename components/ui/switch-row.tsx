import type { IconName } from './icon';
import { ListRow } from './list-row';
import { Switch } from './switch';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, subtitle, icon, ...switchProps }: SwitchRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      endAccessory={<Switch label={title} {...switchProps} />}
    />
  );
}
