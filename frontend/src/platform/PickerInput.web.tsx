import type { ReactElement } from 'react';
import type { PickerInputProps } from './types';

export function PickerInput({ mode, label, value, onChange, dark, look }: PickerInputProps): ReactElement {
  const { paddingHorizontal, ...box } = look;
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === 'date' ? '2199-12-31' : undefined}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        ...box,
        paddingInline: paddingHorizontal,
        borderStyle: 'solid',
        boxSizing: 'border-box',
        width: '100%',
        fontFamily: '-apple-system, "Segoe UI", Roboto, sans-serif',
        colorScheme: dark ? 'dark' : 'light',
      }}
    />
  );
}
