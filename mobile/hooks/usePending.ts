import type { WriteRoute } from '@social-plans/core/contract';
import type { WriteDefinition } from '@/store/definitions';
import { useAppSelector } from '@/store/hooks';

/** Whether a write of this kind that `matches` still waits for the server. */
export function usePending<Input, R extends WriteRoute>(
  { name }: WriteDefinition<Input, R>,
  matches: (input: Input) => boolean = () => true,
): boolean {
  return useAppSelector(({ outbox }) =>
    outbox.some((write) => write.name === name && !write.failure && matches(write.input as Input)),
  );
}
