import { createContext } from 'react';
import type { TextInput } from 'react-native';

/** The text inputs of the open form. */
export const FormInputs = createContext(new Set<TextInput>());

/** Goes by position, since fields come and go. */
export function focusInputBelow(current: TextInput, inputs: Set<TextInput>) {
  const topOf = (input: TextInput) => input.getBoundingClientRect().top;
  const [next] = [...inputs].filter((input) => topOf(input) > topOf(current)).sort((a, b) => topOf(a) - topOf(b));
  if (next) next.focus();
  else current.blur();
}
