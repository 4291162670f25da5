import { placeRule, titleRule } from '@social-plans/core';
import type { Person, Plan } from '@social-plans/core/contract';
import { useState } from 'react';
import { useFriends } from '@/components/friends/useFriends';
import { useForm, type Form } from '@/hooks/useForm';

export interface PlanFields {
  form: Form<'title' | 'placeName'>;
  picker: { selectedIds: string[]; onChange(ids: string[]): void };
  invitees: Person[];
  dirty: boolean;
}

/** What making and editing a plan have in common: its words, and the friends to invite. */
export function usePlanFields(plan?: Plan): PlanFields {
  const form = useForm({ title: titleRule, placeName: placeRule }, plan);
  const [selectedIds, onChange] = useState<string[]>([]);
  const invitees = useFriends()
    .filter(({ id }) => selectedIds.includes(id))
    .map(({ userId, displayName, photoUrl }) => ({ userId, displayName, photoUrl }));
  return { form, picker: { selectedIds, onChange }, invitees, dirty: form.dirty || invitees.length > 0 };
}
