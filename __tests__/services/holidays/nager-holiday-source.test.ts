import { createNagerHolidaySource } from '@/services/holidays/nager-holiday-source';

import { FAILING_RESPONDERS, setUpHttpStub, STALLING_RESPONDERS } from '../../support/http-stub';

const stub = setUpHttpStub();
const REQUEST = { countryCode: 'DEU', region: 'BY', year: 2027, language: 'en' };

function buildRecord(name: string, subdivisionCodes: string[] | null = null, overrides = {}) {
  return {
    date: '2027-01-06',
    name,
    countryCode: 'DE',
    nationalHoliday: !subdivisionCodes?.length,
    subdivisionCodes,
    holidayTypes: ['Public'],
    ...overrides,
  };
}

function createSource(timeoutMilliseconds?: number) {
  return createNagerHolidaySource(stub.baseUrl, timeoutMilliseconds);
}

async function listNames(overrides = {}) {
  const holidays = await createSource().listHolidays({ ...REQUEST, ...overrides });
  return holidays.map(({ name }) => name);
}

describe('listHolidays', () => {
  it('requests the alpha-2 code before the year', async () => {
    stub.setJsonResponse([]);
    await listNames();
    expect(stub.requestedUrls).toEqual(['/api/v4/Holidays/DE/2027']);
  });

  it('uses the English name as the key', async () => {
    stub.setJsonResponse([buildRecord('Epiphany')]);
    expect(await createSource().listHolidays(REQUEST)).toEqual([
      { date: '2027-01-06', name: 'Epiphany', holidayKey: 'Epiphany' },
    ]);
  });

  it.each([
    ['BY', ['National', 'Bavarian']],
    ['HH', ['National']],
    [null, ['National']],
  ])('keeps the nationwide holidays and those of region %s', async (region, expectedNames) => {
    stub.setJsonResponse([
      buildRecord('National', []),
      buildRecord('Bavarian', ['DE-BW', 'DE-BY']),
      buildRecord('Berlin', ['DE-BE']),
    ]);
    expect(await listNames({ region })).toEqual(expectedNames);
  });

  it('includes the holidays of the region that contains the chosen one', async () => {
    stub.setJsonResponse([buildRecord('Catalan', ['ES-CT']), buildRecord('Galician', ['ES-GA'])]);
    expect(await listNames({ countryCode: 'ESP', region: 'B' })).toEqual(['Catalan']);
  });

  it.each([
    ['GBR', ['GB-ENG', 'GB-NIR', 'GB-SCT', 'GB-WLS']],
    ['BEL', ['BE-BRU', 'BE-VLG', 'BE-WAL']],
    ['BIH', ['BA-BIH', 'BA-BRC', 'BA-SRP']],
  ])('treats a holiday of every subdivision of %s as nationwide', async (countryCode, codes) => {
    stub.setJsonResponse([buildRecord('All', codes), buildRecord('Most', codes.slice(1))]);
    expect(await listNames({ countryCode, region: null })).toEqual(['All']);
  });

  it('gives one entry for three records with one date and name', async () => {
    stub.setJsonResponse([
      buildRecord('Epiphany', ['DE-BY']),
      buildRecord('Epiphany', ['DE-BW', 'DE-BY']),
      buildRecord('Epiphany', ['DE-ST']),
    ]);
    expect(await listNames()).toEqual(['Epiphany']);
  });

  it('leaves out holidays that are not public', async () => {
    stub.setJsonResponse([buildRecord('Bank day', null, { holidayTypes: ['Bank', 'Optional'] })]);
    expect(await listNames()).toEqual([]);
  });

  it.each([204, 400, 404])('reports status %i as no holidays', async (status) => {
    stub.setJsonResponse({ status }, status);
    expect(await listNames()).toEqual([]);
  });

  it('rejects a record with an impossible date', async () => {
    stub.setJsonResponse([buildRecord('Epiphany', null, { date: '2027-02-30' })]);
    await expect(listNames()).rejects.toThrow(/date/);
  });

  it.each(FAILING_RESPONDERS)('rejects %s', async (_reason, responder) => {
    stub.setResponder(responder);
    await expect(listNames()).rejects.toBeDefined();
  });

  it.each(STALLING_RESPONDERS)('times out on stalled %s', async (_part, responder) => {
    stub.setResponder(responder);
    await expect(createSource(200).listHolidays(REQUEST)).rejects.toThrow(/timeout/);
  });
});

describe('listCountryCodes', () => {
  it('maps to alpha-3 and skips unknown codes', async () => {
    stub.setJsonResponse(['DE', 'XK', 'ZZ'].map((countryCode) => ({ countryCode, name: '' })));
    expect(await createSource().listCountryCodes()).toEqual(['DEU', 'XKK']);
  });

  it('rejects status 404, since the list is never empty', async () => {
    stub.setJsonResponse({}, 404);
    await expect(createSource().listCountryCodes()).rejects.toBeDefined();
  });
});

describe('listRegions', () => {
  it('names every region of a country with a regional holiday', async () => {
    stub.setJsonResponse([buildRecord("Saint Andrew's Day", ['GB-SCT'])]);
    expect(await createSource().listRegions({ ...REQUEST, countryCode: 'GBR' })).toEqual([
      { code: 'ENG', name: 'England' },
      { code: 'NIR', name: 'Northern Ireland' },
      { code: 'SCT', name: 'Scotland' },
      { code: 'WLS', name: 'Wales' },
    ]);
  });

  it('is empty when every holiday is nationwide', async () => {
    stub.setJsonResponse([buildRecord('Epiphany')]);
    expect(await createSource().listRegions(REQUEST)).toEqual([]);
  });
});
