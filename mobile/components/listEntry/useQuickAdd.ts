import { changeCount, changesOf, roomProblem } from '@social-plans/core/bring/text/changes';
import { draftTitle, restoredRow } from '@social-plans/core/bring/text/drafts';
import { outcomesOf } from '@social-plans/core/bring/text/outcomes';
import { previewOf, type Preview } from '@social-plans/core/bring/text/previewRows';
import type { ListContext, PreviewRow } from '@social-plans/core/bring/text/types';
import { useState } from 'react';
import { useApplyChanges } from './useApplyChanges';
import { useKeptText } from './useKeptText';

/** It holds no closure over the list, so it acts on the list as it is when tapped. */
export interface NoticeAction {
  label: string;
  undo?: () => void;
  add?: PreviewRow;
}

/** What became of the last line. */
export interface Notice {
  text: string;
  isProblem?: boolean;
  actions?: NoticeAction[];
}

interface QuickAddState {
  text: string;
  isMine: boolean;
  notice: Notice | null;
  preview: Preview | null;
  type: (text: string) => void;
  submit: () => void;
  act: (action: NoticeAction) => void;
  toggleMine: () => void;
  closePreview: (wasAdded: boolean) => void;
}

function lineCount(text: string): number {
  return text.split(/[\r\n]+/).filter((line) => line.trim()).length;
}

/** Several lines that arrive at once. Editing or cutting down a kept paste is not one. */
function isPaste(before: string, after: string): boolean {
  let start = 0;
  while (start < after.length && before[start] === after[start]) start++;
  let end = 0;
  const shorter = Math.min(before.length, after.length) - start;
  while (end < shorter && before.at(-1 - end) === after.at(-1 - end)) end++;
  return lineCount(after.slice(start, after.length - end)) > 1;
}

/** The text stays in the field until it is on the list, so nothing typed is lost to a refusal or a cancel. */
export function useQuickAdd(context: ListContext): QuickAddState {
  const apply = useApplyChanges(context);
  const [text, setText] = useKeptText(`bring:${context.event.id}`);
  const [isMine, setMine] = useState(false);
  const [notice, setNotice] = useState<Notice | null>(null);
  const [preview, setPreview] = useState<Preview | null>(null);

  function asMine(row: PreviewRow): PreviewRow {
    if (!isMine || row.bringer || row.item.everyonesOwn) return row;
    return { ...row, bringer: { typed: 'me', guestIds: [context.myId] } };
  }

  function addLine(row: PreviewRow): void {
    const outcomes = outcomesOf([row], context);
    const [outcome] = outcomes;
    if (!outcome) return;
    const changes = changesOf(outcomes);
    const problem = outcome.action === 'fix' ? outcome.detail : roomProblem(changes, context.items.length);
    if (problem) return setNotice({ text: problem, isProblem: true });
    if (changeCount(changes) === 0) {
      const actions = (['merge', 'add'] as const).flatMap((choice) => {
        const label = outcome.offers[choice];
        return label ? [{ label, add: { ...row, choice } }] : [];
      });
      return setNotice({ text: `“${outcome.listed?.label}” is already on the list`, actions });
    }

    const undo = apply(changes);
    setText('');
    setMine(false);
    const wasRead = outcome.action === 'add' && row.source !== row.item.label;
    const asTyped: PreviewRow = { ...asMine(restoredRow(row)), choice: 'add' };
    const added = `Added ${draftTitle(row.item)}${outcome.guest ? ` · ${outcome.detail}` : ''}`;
    setNotice({
      text: outcome.action === 'add' ? added : outcome.detail,
      actions: [wasRead ? { label: 'Keep as typed', undo, add: asTyped } : { label: 'Undo', undo }],
    });
  }

  function take(typed: string): void {
    const read = previewOf(typed, context);
    const rows = read.rows.map(asMine);
    const [only] = rows;
    const isOneLine = lineCount(typed) === 1 && !read.isPastedBack;
    if (read.refusal) setNotice({ text: read.refusal, isProblem: true });
    else if (!only && read.isPastedBack) {
      setText('');
      setNotice({ text: 'Nothing was added to this copy of the list' });
    } else if (!only) setNotice({ text: 'There is no item in that', isProblem: true });
    else if (isOneLine && rows.length === 1 && (only.bringer?.guestIds.length ?? 0) < 2)
      addLine({ ...only, doubt: null });
    else setPreview({ ...read, rows });
  }

  return {
    text,
    isMine,
    notice,
    preview,
    type(typed) {
      setText(typed);
      setNotice(null);
      if (isPaste(text, typed)) take(typed);
    },
    submit() {
      if (text.trim()) take(text);
    },
    act({ undo, add }) {
      undo?.();
      setNotice(null);
      if (add) addLine(add);
    },
    toggleMine() {
      setMine(!isMine);
      setNotice(null);
    },
    closePreview(wasAdded) {
      setPreview(null);
      if (!wasAdded) return;
      setText('');
      setMine(false);
    },
  };
}
