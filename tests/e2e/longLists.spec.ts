import { expect, test } from './support';
import { settle } from './support/inspect';

const head = (number: number) => `Head ${String(number).padStart(3, '0')}`;

/** All of 300 families, scrolled to the hundredth. */
async function scrolledList(admin, openDevice) {
  const community_id = await admin.create('communities', { name: 'North Ward' });
  await admin.createMany(
    'households',
    Array.from({ length: 300 }, (_, index) => ({ community_id, head_name: head(index + 1) })),
  );
  const phone = await openDevice(admin);
  await phone.row('Find a family').click();
  await phone.row(head(1)).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 400);
    await settle(phone.page);
    expect(await phone.row(head(100)).count()).toBe(1);
  }).toPass({ intervals: [0] });
  await phone.row(head(100)).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await settle(phone.page);
  return phone;
}

test('a list keeps its place, and draws no further rows, while a profile covers it', async ({
  admin,
  openDevice,
}) => {
  const phone = await scrolledList(admin, openDevice);
  const place = await phone.row(head(100)).boundingBox();

  await phone.row(head(100)).click();
  await expect(phone.button('Add member')).toBeVisible();
  await phone.seeNo(head(101));
  expect(await phone.page.getByText(/^Head \d+$/).count()).toBeLessThan(30);

  await phone.tap('Back');
  await expect.poll(() => phone.row(head(100)).boundingBox()).toEqual(place);
});

test('a search shows its results from the first, however far the list was scrolled', async ({
  admin,
  openDevice,
}) => {
  const phone = await scrolledList(admin, openDevice);
  await phone.page.getByRole('searchbox').fill('head 2');
  await expect(phone.row(head(2))).toBeInViewport();
});
