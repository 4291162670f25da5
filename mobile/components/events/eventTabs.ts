import type { EventDetail } from '@social-plans/core/contract';
import type { ComponentType } from 'react';
import { BringTab } from '@/components/bring/BringTab';
import { CostsTab } from '@/components/costs/CostsTab';
import { PhotosTab } from '@/components/photos/PhotosTab';
import { InfoTab } from './InfoTab';
import { RsvpTab } from './RsvpTab';

interface EventTab {
  /** As in `?tab=`. */
  key: string;
  label: string;
  /** Fills the white card. */
  Content: ComponentType<{ event: EventDetail }>;
}

export const EVENT_TABS: [EventTab, ...EventTab[]] = [
  { key: 'info', label: 'Info', Content: InfoTab },
  { key: 'rsvp', label: 'RSVP', Content: RsvpTab },
  { key: 'bring', label: 'Bring list', Content: BringTab },
  { key: 'costs', label: 'Costs', Content: CostsTab },
  { key: 'photos', label: 'Photos', Content: PhotosTab },
];
