import { expect, test } from './support';

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

test('AC8 a lead’s first contribution makes them active, with a total of 500', async ({
  admin,
  openDevice,
}) => {
  const phone = await openDevice(admin);
  await phone.tab('Donors');
  await phone.see('No donors yet');
  await phone.tap('New donor');
  await phone.fill({ Name: 'Lotus Trust', 'Source of the lead': 'Annual meeting' });
  await phone.choose('Organization');
  await phone.tap('Save');
  await phone.see('Total given: ₹0');
  await phone.see('Lead');

  await phone.tap('Add contribution');
  await phone.tap('Save');
  await phone.see('Enter an amount, or describe the in-kind gift.');
  await phone.fill({ 'Amount (INR)': '1,500' });
  await phone.see('“1,500” can be read two ways. Type 1500 or 1.50.');
  await phone.fill({ 'Amount (INR)': '500' });
  await phone.tap('Save');
  await phone.see('Total given: ₹500');
  await phone.see('Active');
  await expect.poll(() => admin.rows('donors')).toMatchObject([{ stage: 'active' }]);
  expect(await admin.rows('contributions')).toMatchObject([{ amount: 500 }]);
});

test('donors are filtered by stage, and totals hold money that is not deleted', async ({
  admin,
  openDevice,
}) => {
  const [anil, bela] = await admin.createMany('donors', [
    { name: 'Anil Shah' },
    { name: 'Bela Rao' },
    { name: 'Chitra Sen' },
    { name: 'Dev Patel', stage: 'active' },
  ]);
  await admin.createMany('contributions', [
    { donor_id: anil, date: daysAgo(400), amount: 0.1 },
    { donor_id: anil, date: daysAgo(380), amount: 0.2 },
    { donor_id: bela, date: daysAgo(350), in_kind: '40 blankets' },
  ]);
  const phone = await openDevice(admin);
  await phone.tab('Donors');
  await expect(phone.row('Anil Shah')).toContainText('₹0.30');
  const stages = {
    Lead: [/^Chitra SenLead/],
    Active: [/^Bela RaoActiveTotal given₹0Last/, /^Dev PatelActive/],
    Lapsed: [/^Anil ShahLapsed/],
  };
  for (const [stage, rows] of Object.entries(stages)) {
    await phone.choose(stage);
    await expect(phone.row('Total given')).toHaveCount(rows.length);
    for (const row of rows) await expect(phone.row(row)).toBeVisible();
  }

  await phone.row('Anil Shah').click();
  await phone.tap('Add contribution');
  await phone.fill({ 'Amount (INR)': '1.500,50' });
  await phone.tap('Save');
  await phone.see('Total given: ₹1,500.80');
  await phone.see('Active');
  await phone.row('₹1,500.50').click();
  await phone.tap('Delete contribution');
  await phone.answer('Delete');
  await phone.see('Total given: ₹0.30');
  await phone.see('Lapsed');

  await phone.tap('Edit donor');
  await phone.tap('Delete donor');
  await phone.answer('Delete');
  await phone.see('No donors in this list');
  await expect.poll(() => admin.rows('contributions')).toMatchObject([{ donor_id: bela }]);
});

test('a follow-up is due until the next interaction is logged', async ({ admin, openDevice }) => {
  const [anil, bela] = await admin.createMany('donors', [
    { name: 'Anil Shah' },
    { name: 'Bela Rao' },
  ]);
  await admin.createMany('interactions', [
    { donor_id: anil, date: daysAgo(10), note: 'Asked for our report', follow_up: daysAgo(3) },
    { donor_id: bela, date: daysAgo(10), follow_up: daysAgo(-5) },
  ]);
  const phone = await openDevice(admin);
  await phone.tab('Donors');
  await phone.see('1 follow-up is due');
  await phone.tap('Show follow-ups');
  await phone.seeNo('Bela Rao');
  await phone.row('Anil Shah').click();
  await phone.role('tab', 'Interactions').click();
  await phone.see('Asked for our report');
  await phone.tap('Log interaction');
  await phone.choose('Visit');
  await phone.fill({ Note: 'Handed over the report' });
  await phone.tap('Save');
  await expect(phone.row('Handed over the report')).toContainText('Visit');
  await phone.tap('Back');
  await phone.see('No donors in this list');
});
