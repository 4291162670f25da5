import type { TextRule } from '@social-plans/core';
import { useState } from 'react';
import type { Failure } from '@/services/http';

interface FieldBinding {
  value: string;
  onChangeText(text: string): void;
  error: string | undefined;
  limit: number;
}

export interface Form<Name extends string> {
  values: Record<Name, string>;
  dirty: boolean;
  /** Spread it on a `Field`. */
  field(name: Name): FieldBinding;
  /** Returns the tidied values, or shows each problem beside its field and returns null. */
  check(): Record<Name, string> | null;
  /** Shows the server's refusal beside the field that it names. Returns false if it names none of these. */
  refuse(failure: Failure): boolean;
}

/** Text fields, checked by the same rules as the server's. */
export function useForm<Name extends string>(
  rules: Record<Name, TextRule>,
  initial: Partial<Record<NoInfer<Name>, string | null>> = {},
): Form<Name> {
  const names = Object.keys(rules) as Name[];
  function byName<Value>(valueOf: (name: Name) => Value): Record<Name, Value> {
    return Object.fromEntries(names.map((name) => [name, valueOf(name)])) as Record<Name, Value>;
  }
  const [start] = useState(() => byName((name) => initial[name] ?? ''));
  const [values, setValues] = useState(start);
  const [errors, setErrors] = useState<Record<string, string | null>>({});

  return {
    values,
    dirty: names.some((name) => values[name] !== start[name]),
    field: (name) => ({
      value: values[name],
      error: errors[name] ?? undefined,
      limit: rules[name].max,
      onChangeText(text) {
        setValues((before) => ({ ...before, [name]: text }));
        setErrors((before) => ({ ...before, [name]: null }));
      },
    }),
    check() {
      const tidied = byName((name) => rules[name].tidy(values[name]));
      const problems = byName((name) => rules[name].problem(tidied[name]));
      setErrors(problems);
      return names.some((name) => problems[name]) ? null : tidied;
    },
    refuse({ details, message }) {
      const name = names.find((each) => each === details?.field);
      if (name) setErrors({ [name]: message });
      return name !== undefined;
    },
  };
}
