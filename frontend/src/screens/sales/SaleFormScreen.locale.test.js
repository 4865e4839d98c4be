import { screen } from '@testing-library/react-native';

import { buildBusiness, buildContact, buildProduct, buildStockLot } from '../../../test/factories';
import { fillSaleForm, recordSale, saveSale } from '../../../test/flows/sales';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/screenActions';

const shake = buildProduct({ name: 'Vanilla Shake', points: '5', daysPerUnit: 10 });

function renderStockedApp({ records, ...options }) {
  const stockLot = [buildStockLot({ productId: shake.id })];
  return renderApp({
    ...options,
    records: { contact: [buildContact()], product: [shake], stockLot, ...records },
  });
}

describe('a sale in Mexico City at 2027-02-01T03:30Z', () => {
  async function recordEveningSale() {
    setTimeZone('America/Mexico_City');
    const phone = await renderStockedApp({ now: '2027-02-01T03:30:00Z' });
    await recordSale({ qty: 2 });
    return phone;
  }

  test('counts on January 31', async () => {
    const phone = await recordEveningSale();

    expect(phone.listServerRecords('sale')).toMatchObject([{ date: '2027-01-31' }]);
    expect(screen.getByLabelText(/^Points, 10,/)).toBeOnTheScreen();
  });

  test.each([
    ['2027-02-20', 'Restock due'],
    ['2027-02-21', 'Restock overdue'],
  ])('on %s gives the card "%s"', async (date, expected) => {
    const phone = await recordEveningSale();

    await phone.resumeAt(`${date}T18:00:00Z`);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('typed numbers', () => {
  test('es-ES reads 18,75 as a decimal', async () => {
    const records = {
      business: [buildBusiness({ currency: 'EUR' })],
      product: [{ ...shake, cost: '11.2' }],
    };
    await renderStockedApp({ localeTag: 'es-ES', records });
    await fillSaleForm({ qty: 3 });

    await enterText('Precio de Vanilla Shake', '18,75');

    expect(screen.getByLabelText('Total, 56,25 €')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ganancia, 22,65 €')).toBeOnTheScreen();
  });

  test('es-CL reads 32.990 as thousands, also after the sale is reopened and saved', async () => {
    await renderStockedApp({
      localeTag: 'es-CL',
      records: { business: [buildBusiness({ currency: 'CLP' })] },
    });
    await fillSaleForm({ qty: 2 });
    await enterText('Precio de Vanilla Shake', '32.990');
    await saveSale();
    await pressButton('Ver');

    await pressButton('Editar venta');
    await saveSale();

    expect(screen.getByLabelText('$65.980, Miércoles, 10 de marzo')).toBeOnTheScreen();
  });
});
