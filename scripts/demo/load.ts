import { gatherCast } from './cast';
import { gardenPotluck, lakeCamping } from './events';
import { openPlans } from './plans';

/** Fills an empty server through its API. Returns the potluck's link. */
export async function loadSamples(url: string): Promise<string> {
  const cast = await gatherCast(url);
  await lakeCamping(cast);
  await openPlans(cast);
  return gardenPotluck(url, cast);
}
