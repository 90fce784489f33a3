import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits, text } from '@chulgo/domain';
import { useFormat } from '../i18n/useFormat';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Input } from './Input';

const pauseMs = 250;
const searchSchema = text(limits.label);

interface Props {
  label: string;
  /** For a label too long for a narrow phone. */
  placeholder?: string;
  value: string;
  /** Called once typing pauses, and at once when the field is cleared. */
  onSearch(query: string): void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onSearch,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState(value);
  const { data: query, error } = searchSchema.safeParse(typed);

  // Only a value set from outside replaces the text: our own echo would cut a syllable.
  const [sent, setSent] = useState(value);
  const follow = useEffectEvent((outside: string) => {
    if (outside !== sent) {
      setSent(outside);
      setTyped(outside);
    }
  });
  useEffect(() => follow(value), [value]);

  function search(next = sent) {
    if (next !== sent) {
      setSent(next);
      onSearch(next);
    }
  }

  const onPause = useEffectEvent(search);
  useEffect(() => {
    const timer = setTimeout(() => onPause(query), pauseMs);
    return () => clearTimeout(timer);
  }, [query]);

  return (
    <Field error={error && format.fieldError(error.issues[0]?.message)}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        icon="search-outline"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        invalid={Boolean(error)}
        onChangeText={setTyped}
        onSubmitEditing={() => search(query)}
        accessory={
          typed !== '' && (
            <IconButton
              icon="close-outline"
              color="muted"
              label={t('common.clearSearch')}
              onPress={() => {
                setTyped('');
                search('');
              }}
            />
          )
        }
      />
    </Field>
  );
}
