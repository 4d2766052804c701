import { useEffect, useState } from 'react';
import type { Control } from '../controls';

export function useControl<Value>(control: Control<Value>): Value {
  const [value, setValue] = useState(control.get);
  useEffect(() => control.subscribe(() => setValue(control.get())), [control]);
  return value;
}
