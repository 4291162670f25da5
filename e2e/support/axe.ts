import AxeBuilder from '@axe-core/playwright';

export async function seriousIssuesIn(page) {
  // The app has no frames, so axe needs no second page to merge their results in.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
