import { clockText, relativeDayText, tidyLine } from '@social-plans/core';
import type { ChatMessage } from '@social-plans/core/contract';
import { viewerZone } from '@/utils/viewerZone';

export function senderName({ sender }: ChatMessage, meId: string): string {
  return sender.userId === meId ? 'You' : sender.displayName;
}

/** "Maya: See you at six" */
export function previewLine(message: ChatMessage, meId: string): string {
  return `${senderName(message, meId)}: ${tidyLine(message.text) || 'Photo'}`;
}

/** "18:02" for today, otherwise the day. */
export function recencyText({ createdAt }: ChatMessage, now: number): string {
  const day = relativeDayText(createdAt, viewerZone, now);
  return day === 'Today' ? clockText(createdAt, viewerZone) : day;
}
