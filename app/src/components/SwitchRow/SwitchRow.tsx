import type { ReactNode } from 'react';
import { ListRow } from '../ListRow';
import { Switch } from '../Switch';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  ...control
}: SwitchRowProps): ReactNode {
  return (
    <Switch label={title} hint={subtitle} {...control}>
      <ListRow title={title} subtitle={subtitle} />
    </Switch>
  );
}
