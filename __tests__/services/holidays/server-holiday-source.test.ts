import { createHolidaySource } from '@/services/holidays/create-holiday-source';
import { createServerHolidaySource } from '@/services/holidays/server-holiday-source';

import { FAILING_RESPONDERS, setUpHttpStub, STALLING_RESPONDERS } from '../../support/http-stub';

const stub = setUpHttpStub();
const REQUEST = { countryCode: 'DEU', region: 'BY', year: 2027, language: 'de' };
const BAVARIA = { code: 'BY', name: 'Bayern' };
const COUNTRY_LIST = {
  countries: [
    { code: 'DE', name: 'Deutschland', regions: [BAVARIA] },
    { code: 'XK', name: 'Kosovo', regions: [] },
  ],
};

function listHolidays(overrides = {}) {
  return createHolidaySource(stub.baseUrl).listHolidays({ ...REQUEST, ...overrides });
}

describe('listHolidays', () => {
  it.each([
    ['BY', 'year=2027&region=BY&language=de'],
    [null, 'year=2027&language=de'],
    ['Stadt Zurich', 'year=2027&region=Stadt%20Zurich&language=de'],
  ])('encodes region %s in the query', async (region, expectedQuery) => {
    stub.setJsonResponse({ holidays: [] });
    await listHolidays({ region });
    expect(stub.requestedUrls).toEqual([`/api/v1/countries/DE/holidays?${expectedQuery}`]);
  });

  it('maps the response to holidays', async () => {
    const holiday = { date: '2027-01-01', name: 'Neujahr' };
    stub.setJsonResponse({ holidays: [{ ...holiday, holiday_key: 'new-years-day' }] });
    expect(await listHolidays()).toEqual([{ ...holiday, holidayKey: 'new-years-day' }]);
  });

  it.each([
    [404, 'alpha2'],
    [422, 'region'],
  ])('reports status %i for an unknown %s as no holidays', async (code, parameter) => {
    stub.setJsonResponse({ code, message: 'Invalid', parameter, value: 'ZZ' }, code);
    expect(await listHolidays()).toEqual([]);
  });

  it('rejects a 404 that names no parameter', async () => {
    stub.setJsonResponse({ code: 404, message: 'Not found', parameter: null, value: null }, 404);
    await expect(listHolidays()).rejects.toThrow('status=404');
  });

  it.each(FAILING_RESPONDERS)('rejects %s', async (_reason, responder) => {
    stub.setResponder(responder);
    await expect(listHolidays()).rejects.toBeDefined();
  });

  it.each(STALLING_RESPONDERS)('times out on stalled %s', async (_part, responder) => {
    stub.setResponder(responder);
    const source = createServerHolidaySource(stub.baseUrl, 200);
    await expect(source.listHolidays(REQUEST)).rejects.toThrow(/timeout/);
  });
});

it('lists the countries as alpha-3 codes', async () => {
  stub.setJsonResponse(COUNTRY_LIST);
  expect(await createHolidaySource(stub.baseUrl).listCountryCodes()).toEqual(['DEU', 'XKK']);
});

it('lists the regions of one country', async () => {
  stub.setJsonResponse(COUNTRY_LIST);
  expect(await createHolidaySource(stub.baseUrl).listRegions(REQUEST)).toEqual([BAVARIA]);
});
