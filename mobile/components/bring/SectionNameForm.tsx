import { sectionRule } from '@social-plans/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useForm } from '@/hooks/useForm';

export function SectionNameForm({ name, onSave }: { name: string; onSave(name: string): void }): ReactNode {
  const form = useForm({ name: sectionRule }, { name });
  function save(): void {
    const typed = form.check();
    if (typed) onSave(typed.name);
  }
  return (
    <>
      <Field
        autoFocus
        label="Section"
        hint="Another section's name joins the two. Left empty, its items have no section."
        returnKeyType="done"
        onSubmitEditing={save}
        {...form.field('name')}
      />
      <Button label="Save" onPress={save} />
    </>
  );
}
