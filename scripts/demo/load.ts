import { markBusyTimes } from './busy';
import { gatherCast } from './cast';
import { neighbourhood } from './communities';
import { campingCosts } from './costs';
import { gardenPotluck, lakeCamping } from './events';
import { sampleGroups } from './groups';
import { shareIdeas } from './ideas';
import { openPlans } from './plans';
import { addCirclesAndTodos } from './todos';

/** Fills an empty server through its API. Returns the potluck's link. */
export async function loadSamples(url: string): Promise<string> {
  const cast = await gatherCast(url);
  const steps = [
    lakeCamping,
    campingCosts,
    openPlans,
    addCirclesAndTodos,
    markBusyTimes,
    sampleGroups,
    neighbourhood,
    shareIdeas,
  ];
  for (const add of steps) await add(cast);
  return gardenPotluck(url, cast);
}
