import type { ReactElement } from 'react';
import type { Control } from '../controls';
import { useControl } from './useControl';

interface Props<Value> {
  label: string;
  control: Control<Value>;
  options: Record<string, NoInfer<Value>>;
}

/** A drop-down that sets a control. */
export function ControlSelect<Value>({ label, control, options }: Props<Value>): ReactElement {
  const valueJson = JSON.stringify(useControl(control));
  const names = Object.keys(options);
  const selectedName = names.find(name => JSON.stringify(options[name]) === valueJson);
  return (
    <label>
      {label}
      <select
        value={selectedName}
        onChange={event => control.set(options[event.target.value] as Value)}
      >
        {names.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
