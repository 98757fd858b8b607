import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Settings } from 'luxon';
import { createServerError } from '../../../../test/app/fake-server';
import { READ_FIELDS } from '../../../../test/app/receipts';
import { openReceiptsTab } from '../../../../test/app/receipts-app';

jest.useFakeTimers({ advanceTimers: 1, now: new Date('2024-09-15T20:00:00-07:00') });
Settings.defaultZone = 'America/Los_Angeles';

const RAIL = { merchant: 'Coastline Rail', total: '100.00', category: 'travel' };

/** FlashList's Jest setup measures the list as 400 by 900 points, and each row as 100 high. */
const SCROLL_TO_ROW_100 = {
  nativeEvent: {
    contentOffset: { x: 0, y: 9500 },
    contentSize: { width: 400, height: 10_400 },
    layoutMeasurement: { width: 400, height: 900 },
  },
};

const findSeptemberBar = total => screen.findByRole('radio', { name: `September 2024, ${total}` });

async function openForm(fields) {
  const app = await openReceiptsTab([{ state: 'review', ...fields }]);
  await app.pressButton(/Review/);
  return app;
}

/** Resolves to the receipt as the server has stored it. */
async function saveForm({ server, pressButton }) {
  await pressButton('Save receipt');
  await screen.findByText('Receipt saved');
  return server.saveHandler.mock.results.at(-1).value;
}

/** Resolves to the file as the share sheet receives it. */
async function exportQuarter({ capabilities: { files, shareSheet }, pressButton, selectOption }) {
  shareSheet.shareFile.mockImplementation(async file => ({
    ...file,
    rows: files.contentsByPath.get(file.path).trim().split('\r\n').slice(1),
  }));
  await pressButton('Export receipts');
  await selectOption(/Spreadsheet only/);
  await pressButton('Export');
  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());
  return shareSheet.shareFile.mock.results[0].value;
}

describe('list', () => {
  it('totals each currency separately', async () => {
    await openReceiptsTab([{}, RAIL, { total: '3200', currency: 'JPY' }]);

    expect(await findSeptemberBar('€112.50')).toBeChecked();
    expect(screen.getByText('Also ¥3,200')).toBeOnTheScreen();
    expect(await screen.findByText('€112.50 and ¥3,200')).toBeOnTheScreen();
  });

  it('applies the category filter to the chart and the rows', async () => {
    const { selectOption } = await openReceiptsTab([{}, RAIL]);
    await screen.findByText('Café Marlow');

    await selectOption('Travel');

    expect(await findSeptemberBar('€100.00')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Café Marlow')).toBeNull());
  });

  it('lists only the month of a pressed bar', async () => {
    const { selectOption } = await openReceiptsTab([{}, { ...RAIL, date: '2024-07-31' }]);
    await screen.findByText('Café Marlow');

    await selectOption('July 2024, €100.00');

    await waitFor(() => expect(screen.queryByText('Café Marlow')).toBeNull());
    expect(screen.getByText('Coastline Rail')).toBeOnTheScreen();
  });

  it('loads the receipts after the first 100 on scroll', async () => {
    await openReceiptsTab([...Array(100).fill({}), { ...RAIL, date: '2024-08-31' }]);

    await waitFor(() => {
      fireEvent.scroll(screen.getAllByText('Café Marlow')[0], SCROLL_TO_ROW_100);
      expect(screen.getByText('Coastline Rail')).toBeOnTheScreen();
    });
  });

  it('adds a receipt that another device saves', async () => {
    const { sendChange } = await openReceiptsTab([{ total: '0.10' }]);

    await sendChange({ total: '0.20' });

    expect(await findSeptemberBar('€0.30')).toBeOnTheScreen();
  });

  it("shares a quarter's confirmed receipts as a CSV file", async () => {
    const app = await openReceiptsTab([{}, { state: 'review' }, { date: '2024-03-31' }]);

    expect(await exportQuarter(app)).toMatchObject({
      name: 'receipts-2024-Q3.csv',
      mime: 'text/csv',
      rows: ['2024-09-01,Café Marlow,Meals,EUR,12.50,0.00,,'],
    });
  });

  it('deletes the CSV file after sharing it', async () => {
    const app = await openReceiptsTab([{}]);

    const { path } = await exportQuarter(app);

    await waitFor(() => expect(app.capabilities.files.contentsByPath.has(path)).toBe(false));
  });

  it('deletes a receipt after a confirmation', async () => {
    const { pressButton } = await openReceiptsTab([{}]);
    await pressButton(/Café Marlow/);
    await pressButton('Delete receipt');
    await screen.findByText('Delete the receipt from Café Marlow?');

    await pressButton('Delete receipt');

    expect(await screen.findByText('Scan your first receipt')).toBeOnTheScreen();
  });
});

describe('scan', () => {
  it('fills the form with what the model read', async () => {
    const { scanPhoto } = await openReceiptsTab();

    await scanPhoto();

    expect(await screen.findByLabelText('Total')).toHaveDisplayValue('46.20');
  });

  it('shows a notice while offline', async () => {
    const { setOnline, pressButton } = await openReceiptsTab();
    await setOnline(false);

    await pressButton('Scan receipt');

    expect(await screen.findByText(/Scanning needs a connection/)).toBeOnTheScreen();
  });

  it('assumes no date or currency after a failed read', async () => {
    const { server, scanPhoto } = await openReceiptsTab();
    server.readHandler.mockImplementation(({ params }) =>
      server.writeReceipt({ id: params.receiptId, state: 'failed' }),
    );

    await scanPhoto();

    await screen.findByText('We couldn’t read this one');
    expect(screen.getAllByLabelText(/^(Date|Currency), Choose$/)).toHaveLength(2);
  });

  it('opens manual entry when the server has no model', async () => {
    const { server, scanPhoto } = await openReceiptsTab();
    server.readHandler.mockRejectedValue(createServerError('ai_unavailable'));

    await scanPhoto();

    expect(await screen.findByText('Enter the details')).toBeOnTheScreen();
  });

  it('reports that another device has deleted a receipt whose read was rejected', async () => {
    const { server, scanPhoto } = await openReceiptsTab();
    server.readHandler.mockRejectedValue(createServerError('ai_unavailable'));
    await scanPhoto();
    await screen.findByText('Enter the details');

    server.deleteReceipt(server.readHandler.mock.lastCall[0].params.receiptId);
    act(() => server.sendEvent({ type: 'receipts.changed' }));

    expect(await screen.findByText('This receipt was deleted')).toBeOnTheScreen();
  });

  it('offers no retry for a rejected file', async () => {
    const { server, scanPhoto } = await openReceiptsTab();
    server.createHandler.mockRejectedValue(createServerError('pdf_password_protected'));

    await scanPhoto();

    await screen.findByText(/locked with a password/);
    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('offers no second read while offline', async () => {
    const { setOnline } = await openForm({ state: 'failed' });
    await screen.findByText('Retry');

    await setOnline(false);

    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('keeps typed text when a read result arrives late', async () => {
    const app = await openReceiptsTab([{ state: 'reading' }]);
    await app.pressButton(/Reading…/);
    await app.pressButton('Enter it myself');
    await app.fillField('Total', '9.99');

    await app.sendChange({ ...app.server.initialReceipts[0], ...READ_FIELDS, state: 'review' });

    expect(screen.getByLabelText('Total')).toHaveDisplayValue('9.99');
  });

  it('lists the category of a late read result first', async () => {
    const app = await openReceiptsTab([{ state: 'reading', category: 'other' }]);
    await app.pressButton(/Reading…/);
    await app.pressButton('Enter it myself');

    await app.sendChange({ ...app.server.initialReceipts[0], ...READ_FIELDS, state: 'review' });

    await waitFor(() => expect(screen.getAllByRole('radio')[0]).toHaveTextContent('Meals'));
  });
});

describe('form', () => {
  it('switches the chart to the currency of a saved 12.345 JOD', async () => {
    const app = await openReceiptsTab([RAIL, RAIL, { state: 'review', currency: 'JOD' }]);
    await app.pressButton(/Review/);
    await app.fillField('Total', '12.345');

    await saveForm(app);

    expect(await findSeptemberBar('JOD 12.345')).toBeOnTheScreen();
  });

  it('does not round 12.50 after a switch to JPY', async () => {
    const { pressButton, selectOption } = await openForm({ total: '12.50' });
    await pressButton('Currency, EUR');
    await selectOption(/JPY/);

    await pressButton('Save receipt');

    expect(await screen.findByText('JPY has no decimals.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total')).toHaveDisplayValue('12.50');
  });

  it.each([
    ['Tax', '12.51', 'Tax can’t be more than the total.'],
    ['Total', '1.200', 'That could mean thousands or decimals. Type 1200 or 1.20.'],
  ])('saves nothing when %s is %s', async (label, text, expectedMessage) => {
    const { server, fillField, pressButton } = await openForm();
    await fillField(label, text);

    await pressButton('Save receipt');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(server.saveHandler).not.toHaveBeenCalled();
  });

  it('rejects a date that has begun in UTC but not on the phone', async () => {
    const { pressButton } = await openForm({ date: '2024-09-16' });

    await pressButton('Save receipt');

    expect(await screen.findByText('The date can’t be in the future.')).toBeOnTheScreen();
  });

  it('moves the chart to the month of a newly saved receipt', async () => {
    await saveForm(await openForm({ date: '2023-02-28' }));

    expect(await screen.findByRole('radio', { name: 'February 2023, €12.50' })).toBeChecked();
  });

  it('saves the date from the system picker', async () => {
    const app = await openForm({ date: null });
    await app.pressButton('Date, Choose');
    const [pickerProps] = app.capabilities.DatePicker.mock.lastCall;

    await act(async () => pickerProps.onConfirm('2024-08-31'));

    expect(await saveForm(app)).toMatchObject({ date: '2024-08-31' });
  });

  it('saves an added item although it does not match the total', async () => {
    const app = await openForm();
    await app.pressButton('Add item');
    await app.fillField('Description', 'Soup');
    await app.fillField('Line total', '6,00');

    await app.pressButton('Done');

    expect((await saveForm(app)).items).toEqual([
      { description: 'Soup', quantity: '1', amount: '6.00' },
    ]);
  });

  it.each([
    ['48.20', 'Total before tax is €44.00. You can still save.'],
    ['42.00', /the prices seem to include tax/],
  ])('warns about items of 42.00 and a total of %s', async (total, expectedMessage) => {
    await openForm({ ...READ_FIELDS, total });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("keeps an item's edit when its sheet is dismissed", async () => {
    const app = await openForm(READ_FIELDS);
    await app.pressButton(/Set lunch/);
    await app.fillField('Description', 'Set dinner');

    await act(async () => screen.getByLabelText('Edit item').props.onAccessibilityEscape());

    expect((await saveForm(app)).items).toMatchObject([{ description: 'Set dinner' }]);
  });

  it("clears an item's error once the item is corrected", async () => {
    const app = await openForm({
      items: [{ description: 'Soup', quantity: '1', amount: '6.001' }],
    });
    await app.pressButton('Save receipt');
    await screen.findByText('EUR has only 2 decimals.');
    await app.pressButton(/Soup/);
    await app.fillField('Line total', '6');

    await app.pressButton('Done');

    await screen.findByRole('button', { name: 'Save receipt' });
    expect(screen.queryAllByText(/only 2 decimals|need fixing/)).toHaveLength(0);
  });

  it('removes an item', async () => {
    const app = await openForm(READ_FIELDS);
    await app.pressButton(/Set lunch/);

    await app.pressButton('Remove item');

    expect((await saveForm(app)).items).toEqual([]);
  });

  it('keeps its values after a failed save', async () => {
    const app = await openForm();
    app.server.saveHandler.mockRejectedValueOnce(new Error('connection reset'));
    await app.fillField('Merchant', 'Corner Shop');
    await app.pressButton('Save receipt');
    await screen.findByText(/Can’t reach/);

    expect(await saveForm(app)).toMatchObject({ merchant: 'Corner Shop' });
  });

  it('keeps the total that another device has saved meanwhile', async () => {
    const app = await openForm({ total: '20.05' });
    await app.fillField('Note', 'Team lunch');
    app.server.writeReceipt({ ...app.server.initialReceipts[0], total: '200.50' });

    expect(await saveForm(app)).toMatchObject({ total: '200.50', note: 'Team lunch' });
  });

  it('saves a field that was changed back after a lost response', async () => {
    const app = await openForm({ total: '12.50' });
    app.server.saveHandler.mockImplementationOnce(({ params, body }) => {
      app.server.writeReceipt({ ...body, id: params.receiptId, state: 'confirmed' });
      throw new Error('connection reset');
    });
    await app.fillField('Total', '99');
    await app.pressButton('Save receipt');
    await screen.findByText(/Can’t reach/);

    await app.fillField('Total', '12.50');

    expect(await saveForm(app)).toMatchObject({ total: '12.50' });
  });

  it('accepts the new day when it has stayed open past midnight', async () => {
    const app = await openForm({ date: '2024-09-16' });
    await screen.findByLabelText('Total');

    app.capabilities.clock.now = () => Date.parse('2024-09-16T00:01:00-07:00');

    expect(await saveForm(app)).toMatchObject({ date: '2024-09-16', state: 'confirmed' });
  });

  it('clears the month filter when an edit moves the receipt out of it', async () => {
    const app = await openReceiptsTab([{ date: '2024-07-31' }]);
    await app.selectOption('July 2024, €12.50');
    await app.pressButton(/Café Marlow/);
    await app.pressButton('Edit');
    await app.pressButton(/^Date,/);
    const [pickerProps] = app.capabilities.DatePicker.mock.lastCall;
    await act(async () => pickerProps.onConfirm('2024-08-31'));

    await saveForm(app);

    expect(screen.queryByText('Show all months', { includeHiddenElements: true })).toBeNull();
  });

  it('warns about a saved receipt with the same date, total and currency', async () => {
    const app = await openReceiptsTab([{}, { state: 'review', total: null }]);
    await app.pressButton('Review 1');

    await app.fillField('Total', '12,5');

    expect(await screen.findByText('You may have saved this already')).toBeOnTheScreen();
  });

  it('requires a confirmation to discard typed text', async () => {
    const { fillField, pressButton } = await openForm();
    await fillField('Merchant', 'Corner Shop');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});

describe('a skipped receipt', () => {
  async function skipWithTypedTotal(total) {
    const app = await openReceiptsTab([{ state: 'review' }, { ...RAIL, state: 'review' }]);
    await app.pressButton(/Café Marlow/);
    await app.fillField('Total', total);
    await app.pressButton('Skip');
    await screen.findByText('2 of 2');
    await app.pressButton('Back');
    return app;
  }

  it('keeps its typed total', async () => {
    const app = await skipWithTypedTotal('4');

    await app.pressButton(/Café Marlow/);

    expect(await screen.findByLabelText('Total')).toHaveDisplayValue('4');
  });

  it('takes the total with which another device confirms it', async () => {
    const app = await skipWithTypedTotal('4');
    await app.sendChange({ ...app.server.initialReceipts[0], state: 'confirmed', total: '46.20' });
    await app.pressButton(/46\.20/);

    await app.pressButton('Edit');

    expect(await screen.findByLabelText('Total')).toHaveDisplayValue('46.20');
  });
});
