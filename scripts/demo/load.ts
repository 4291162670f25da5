import { markBusyTimes } from './busy';
import { gatherCast } from './cast';
import { chatAmongHikers } from './chat';
import { neighbourhood } from './communities';
import { campingCosts } from './costs';
import { gardenPotluck, lakeCamping } from './events';
import { sampleGroups } from './groups';
import { shareIdeas } from './ideas';
import { lakePhotos } from './photos';
import { openPlans } from './plans';
import { addCirclesAndTodos } from './todos';

/** Fills an empty server through its API. Returns the potluck's link. */
export async function loadSamples(url: string): Promise<string> {
  const cast = await gatherCast(url);
  const campingId = await lakeCamping(cast);
  await campingCosts(cast, campingId);
  await lakePhotos(url, campingId, [cast.sam, cast.lena]);
  const { hikersId } = await sampleGroups(cast);
  await chatAmongHikers(url, cast, hikersId);
  for (const add of [neighbourhood, openPlans, addCirclesAndTodos, markBusyTimes, shareIdeas])
    await add(cast);
  return gardenPotluck(url, cast);
}
