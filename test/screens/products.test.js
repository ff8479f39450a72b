import { screen } from '@testing-library/react-native';
import { conflict } from '../../server/http/refusals';
import { fill, openHome, see, tap, wait } from './support/app';

test('a slow list shows a spinner until it arrives', async () => {
  const { switches } = await openHome();
  switches.delayMs = 5000;
  await tap('Products');
  await wait(4000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  await wait(1000);
  await see('Fridge X');
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test('a list that fails says why, and Retry loads it', async () => {
  const { switches } = await openHome();
  switches.isFailing = true;
  await tap('Products');
  await see('The server ran into a problem.');

  switches.isFailing = false;
  await tap('Retry');
  await see('¥2,999.00');
});

test('a refused product marks its field and keeps what was typed', async () => {
  const { records, switches } = await openHome();
  await tap('Products');
  await tap('Add a product');
  await fill('Name', 'Washer W');
  await fill('Price', '1899');
  await fill('SKU', 'FX-1');
  switches.refusal = conflict(
    'already_exists',
    'Another product has this SKU.',
    { field: 'sku' },
  );
  await tap('Save');
  // In the toast, and under the field.
  expect(await see(switches.refusal.message)).toHaveLength(2);

  switches.refusal = null;
  await fill('SKU', 'WW-1');
  await tap('Save');
  await see('¥1,899.00');
  expect(records.products.all()[1]).toMatchObject({
    name: 'Washer W',
    sku: 'WW-1',
  });
});
