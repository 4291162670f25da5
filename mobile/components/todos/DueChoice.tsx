import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Inline } from '@/components/ui/Inline';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { DayPicker } from '@/components/when/DayPicker';
import { viewerZone } from '@/utils/viewerZone';
import type { TodoDraft } from './useTodoDraft';

export function DueChoice({ draft: { day, form, choose } }: { draft: TodoDraft }): ReactNode {
  return (
    <>
      <SectionLabel>Due (optional)</SectionLabel>
      <DayPicker
        label="Due"
        value={day}
        timeZone={viewerZone}
        onChange={(picked) => choose({ day: picked })}
      />
      {day && (
        <>
          <Field
            label="Time (optional)"
            placeholder="By the end of the day"
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
            {...form.field('clock')}
          />
          <Inline>
            <Button small kind="secondary" label="Remove due date" onPress={() => choose({ day: null })} />
          </Inline>
        </>
      )}
    </>
  );
}
