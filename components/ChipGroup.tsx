import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../styles';
import { Chip } from './Chip';
import { Field } from './Field';

interface Props<Value> {
  label: string;
  hint?: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: readonly Value[];
  onChange(chosen: Value[]): void;
  /** Follows the last chip. */
  children?: ReactNode;
}

/** Chooses any number of the options. */
export function ChipGroup<Value extends string>({
  label,
  hint,
  options,
  labelOf,
  value,
  onChange,
  children,
}: Props<Value>) {
  const toggle = (option: Value) =>
    onChange(
      value.includes(option)
        ? value.filter(other => other !== option)
        : [...value, option],
    );
  return (
    <Field label={label} hint={hint}>
      <View role="group" aria-label={label} style={layout.wrap}>
        {options.map(option => (
          <Chip
            key={option}
            label={labelOf(option)}
            selected={value.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
        {children}
      </View>
    </Field>
  );
}
