import { markerFormSchema, toMarkerFormValues } from '@/utils/markers/marker-form-schema';
import { carryOverSchema, dayMarkSchema, markerTypeSchema } from '@/utils/markers/marker-schema';

import { buildMarkerType, buildMarks } from '../../support/builders';

const marker = buildMarkerType();
const { name, color, style } = marker;
const formatNumber = (value: number) => value.toLocaleString('de-DE');

function parseForm(overrides: Record<string, string>) {
  const values = toMarkerFormValues({ ...marker, carryOverDayCount: null }, formatNumber);
  return markerFormSchema.safeParse({ ...values, ...overrides });
}

function listErrors(overrides: Record<string, string>) {
  return parseForm(overrides).error?.issues.map(({ path, message }) => [path[0], message]);
}

describe('markerFormSchema', () => {
  it.each([
    ['', 'markers.errors.nameRequired'],
    ['   ', 'markers.errors.nameRequired'],
    ['x'.repeat(31), 'markers.errors.nameTooLong'],
  ])('refuses the name "%s"', (text, message) => {
    expect(listErrors({ name: text })).toEqual([['name', message]]);
  });

  it('accepts 30 characters between spaces', () => {
    expect(parseForm({ name: ` ${'x'.repeat(30)} ` }).data?.name).toBe('x'.repeat(30));
  });

  it.each(['4,5', '4.5', ' 4.50 '])('reads "%s" as 4.5', (text) => {
    const { data } = parseForm({
      limitKind: 'yearly',
      yearlyDayCount: text,
      carryOverDayCount: text,
    });

    expect(data).toMatchObject({ limit: { dayCount: 4.5 }, carryOverDayCount: 4.5 });
  });

  it.each(['', '0', '-3', 'ten', '4.3', '367', '1e2', '0x10', '1,000', '4,5,6'])(
    'refuses the yearly limit "%s"',
    (text) => {
      expect(listErrors({ limitKind: 'yearly', yearlyDayCount: text })).toEqual([
        ['yearlyDayCount', 'planning.errors.yearlyDayCount'],
      ]);
    },
  );

  it.each(['-1', 'some', '0.2', '367'])('refuses the carry-over "%s"', (text) => {
    expect(listErrors({ limitKind: 'yearly', carryOverDayCount: text })).toEqual([
      ['carryOverDayCount', 'planning.errors.carryOverDayCount'],
    ]);
  });

  it('reads a blank carry-over as 0', () => {
    expect(parseForm({ limitKind: 'yearly' }).data?.carryOverDayCount).toBe(0);
  });

  it.each(['', '0', '-180', 'x', '180.5', '1831'])('refuses the rolling window "%s"', (text) => {
    expect(listErrors({ limitKind: 'rolling', windowDayCount: text })?.[0]).toEqual([
      'windowDayCount',
      'planning.errors.rollingDayCount',
    ]);
  });

  it('refuses a window shorter than its allowed days', () => {
    expect(listErrors({ limitKind: 'rolling', windowDayCount: '89' })).toEqual([
      ['windowDayCount', 'planning.errors.windowTooShort'],
    ]);
  });

  it('ignores the fields of a limit that is not chosen', () => {
    expect(parseForm({ yearlyDayCount: 'x', windowDayCount: '' }).data?.limit).toBeNull();
  });

  it.each([
    [{ kind: 'yearly', dayCount: 27.5, counting: 'allDays' }, 4.5],
    [{ kind: 'rolling', dayCount: 1095, windowDayCount: 1825 }, null],
  ] as const)('reads back the stored limit %j unchanged', (limit, carryOverDayCount) => {
    const draft = { name, color, style, limit, carryOverDayCount };

    expect(markerFormSchema.parse(toMarkerFormValues(draft, formatNumber))).toEqual(draft);
  });
});

describe('record schemas', () => {
  it('refuses a color outside the palette', () => {
    expect(markerTypeSchema.safeParse({ ...marker, color: 'red' }).success).toBe(false);
  });

  it.each(['2027-02-29', '1899-12-31', '2101-01-01', '2027-3-1'])(
    'refuses a mark on %s',
    (date) => {
      const [mark] = buildMarks(marker, '2027-01-01');

      expect(dayMarkSchema.safeParse({ ...mark, date }).success).toBe(false);
    },
  );

  it('refuses a negative carry-over', () => {
    const carryOver = { markerTypeId: marker.id, year: 2027, dayCount: -1 };

    expect(carryOverSchema.safeParse(carryOver).success).toBe(false);
  });
});
