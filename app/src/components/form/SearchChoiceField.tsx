import { createNameMatcher } from '@mesura/domain/text';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChipGroup, type ChoiceOption } from '../Chip';
import { SearchField } from '../SearchField';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

const MAX_VISIBLE_COUNT = 8;

interface SearchChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: ChoiceOption<string>[];
  /** Shown before a search. Defaults to the first `options`. */
  suggestions?: ChoiceOption<string>[];
  searchLabel: string;
  noMatchMessage: string;
}

/** A choice among many options. It shows the selected one and the first matches of a search. */
export function SearchChoiceField<Values extends FieldValues, Output>(props: SearchChoiceFieldProps<Values, Output>) {
  const { label, hint, options, suggestions = options, searchLabel, noMatchMessage } = props;
  const { field, error } = useField(props.control, props.name);
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createNameMatcher(searchText);
  const allMatches = searchText === '' ? suggestions : options.filter((option) => matchesSearch(option.label));
  const matches = allMatches.slice(0, MAX_VISIBLE_COUNT);
  const selection = options.filter((option) => option.value === field.value && !matches.includes(option));
  return (
    <FieldFrame label={label} hint={matches.length === 0 ? noMatchMessage : hint} error={error}>
      {options.length > MAX_VISIBLE_COUNT && (
        <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
      )}
      <ChipGroup label={label} options={[...selection, ...matches]} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
