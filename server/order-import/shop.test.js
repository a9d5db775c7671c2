import { expect, test } from 'vitest';
import { fixture, read } from './testing/importing.js';

const SHOPIFY = String(fixture('shop-items'));
const orders = async (file, options) =>
  (await read(file, options)).rows.map(({ status, order }) => ({ status, ...order }));

// The columns of WooCommerce's two common export plugins. The first repeats the order on the row of each item.
const ROW_PER_ITEM = `Order Number,Order Status,Order Date,Customer Note,First Name (Billing),Last Name (Billing),Company (Billing),Address 1&2 (Billing),City (Billing),Email (Billing),Phone (Billing),First Name (Shipping),Last Name (Shipping),Address 1&2 (Shipping),City (Shipping),SKU,Item Name,Quantity (- Refund)
51,Processing,2027-03-01 10:00,Ring,Ada,Lune,Acme,1 Quay,Nice,ada@example.com,0601,Bo,Rell,2 Quay,Monaco,T1,Tea,2
51,Processing,2027-03-01 10:00,Ring,Ada,Lune,Acme,1 Quay,Nice,ada@example.com,0601,Bo,Rell,2 Quay,Monaco,J1,Jam,3
52,Cancelled,2027-03-01 11:00,,Cy,Dale,,3 Quay,Nice,,,Cy,Dale,3 Quay,Nice,T1,Tea,1
53,On hold,2027-03-01 12:00,,Di,Orr,Acme,4 Quay,Nice,,ask at desk,,,,,T1,Tea,4`;
const ROW_PER_ORDER = `order_id,order_date,status,customer_id,billing_first_name,billing_last_name,billing_company,billing_email,billing_phone,billing_address_1,billing_city,shipping_first_name,shipping_last_name,shipping_phone,shipping_address_1,shipping_city,customer_note,order_notes,line_item_1
51,2027-03-01 10:00:00,processing,7,Ada,Lune,Acme,ada@example.com,0601,1 Quay,Nice,Bo,Rell,,2 Quay,Monaco,Ring,Paid by card,name:Tea
52,2027-03-01 11:00:00,wc-failed,8,Cy,Dale,,,,3 Quay,Nice,Cy,Dale,,3 Quay,Nice,,,name:Tea
53,2027-03-01 12:00:00,on-hold,9,Di,Orr,Acme,,ask at desk,4 Quay,Nice,,,,,,,,name:Tea`;

test.each([ROW_PER_ITEM, ROW_PER_ORDER])('a WooCommerce export is read as it is (%#)', async (file) => {
  const shipped = { customerName: 'Bo Rell', address: '2 Quay, Monaco', notes: 'Ring', load: 1, barcodes: [] };
  const contact = { customerEmail: 'ada@example.com', customerPhone: '0601' };
  expect(await orders(file)).toMatchObject([
    { status: 'ready', reference: '51', ...shipped, ...contact, windowStart: '2027-03-17T23:00:00.000Z' },
    { status: 'skipped' },
    { status: 'ready', customerName: 'Di Orr', address: '4 Quay, Acme, Nice', customerPhone: 'ask at desk' },
  ]);
});

test('an order needs whatever any of its items does', async () => {
  const rows = ['#1,Ada,1 Quay,Tea,', '#1,,,Milk,fridge', '#1,,,Sofa,tail lift; fridge', '#2,Bo,2 Quay,Tea,'];
  const file = ['Name,Shipping Name,Shipping Address1,Lineitem name,Needs', ...rows].join('\n');
  expect((await orders(file)).map(({ needs }) => needs)).toEqual([['fridge', 'tail lift'], []]);
});

test('an order that the shop has sent already is skipped, unless the planner leaves that column out', async () => {
  const statuses = async (...file) => (await orders(...file)).map(({ status }) => status);
  expect(await statuses(ROW_PER_ORDER.replace('processing', 'wc-completed'))).toEqual(['skipped', 'skipped', 'ready']);
  const rows = ['#1,fulfilled,Ada,1 Quay', '#2,unfulfilled,Bo,2 Quay', '#3,partial,Cy,3 Quay'];
  const shopify = ['Name,Fulfillment Status,Shipping Name,Shipping Address1', ...rows].join('\n');
  expect(await statuses(shopify)).toEqual(['skipped', 'ready', 'ready']);
  expect(await statuses(shopify, { columns: { fulfilment: null } })).toEqual(['ready', 'ready', 'ready']);
});

test("Shopify's Name is the reference even beside its Id, and a bare item's row may come first", async () => {
  const [header, first, item, ...rest] = SHOPIFY.trim().split(/\r?\n/);
  const file = [`${header},Id`, item, `${first},555`, ...rest].join('\n');
  expect(await orders(file)).toEqual(await orders(SHOPIFY));
});

test("an item's column that the planner chooses is added up over the order", async () => {
  const [order] = await orders(SHOPIFY, { columns: { load: 'Lineitem quantity', barcodes: 'Lineitem sku' } });
  expect(order).toMatchObject({ load: 4, barcodes: ['OIL-5', 'LEM-1'] });
});

test('rows of one order that disagree about it are not merged', async () => {
  const file = ROW_PER_ITEM.replace('2 Quay,Monaco,J1', '9 Quay,Monaco,J1');
  expect((await orders(file)).map(({ status }) => status)).toEqual(['ready', 'refused', 'skipped', 'ready']);
});

test('a Shopify export with no name column asks for one, and never calls the customer "#1001"', async () => {
  const { columns, questions } = await read('Name,Shipping Address1,Lineitem name\n#1001,1 Quay,Tea');
  expect([columns.reference, questions[0].option]).toEqual(['Name', 'columns']);
});
