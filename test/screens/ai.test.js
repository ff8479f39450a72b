import { screen } from '@testing-library/react-native';
import { openHome, pasteOrder, see, tap } from './support/app';

test('proposed lines show their confidence, and only the matched one reaches the editor', async () => {
  const { records } = await openHome();
  await pasteOrder();
  await see('97%');
  await see('No match for “washer zz”');

  await tap('Add to document');
  await see('¥5,998.00');
  expect(screen.queryByText(/washer zz/)).toBeNull();
  expect(records.documents.all()).toEqual([]);
});

test.each([
  ['hq', 'Purchases are not available in this build of Nameplate.'],
  ['sales', 'Only headquarters can change the plan.'],
])(
  'the quota error leads %s to the plan, which says: %s',
  async (role, obstacle) => {
    const { records } = await openHome({ role });
    records.aiCallsLeft = 0;
    await pasteOrder();
    await see('The free AI calls are used up.');

    await tap(/See the Pro plan/);
    await see('20 of 20 free calls used');
    await see(obstacle);
    expect(screen.queryByText('Upgrade to Pro')).toBeNull();
  },
);
