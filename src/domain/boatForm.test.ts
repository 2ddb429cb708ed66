import { EMPTY_BOAT_INPUT } from './boat';
import { boatFormSchema, createBoatFormValues, type BoatFormValues } from './boatForm';

const boat = {
  ...EMPTY_BOAT_INPUT,
  make: 'Riva',
  location: { town: 'Sarnico', country: 'IT' },
  specs: { 'Max. speed': '41 kn' },
};

function parseForm(changes: Partial<BoatFormValues>) {
  return boatFormSchema.safeParse({ ...createBoatFormValues(boat), ...changes });
}

it('returns an unedited boat unchanged', () => {
  expect(parseForm({}).data).toEqual(boat);
});

it('drops a blank spec row', () => {
  expect(parseForm({ specRows: [{ label: ' ', value: '' }] }).data?.specs).toEqual({});
});

it('drops a blank description', () => {
  expect(parseForm({ description: { en: ' ', it: 'Bella' } }).data?.description).toEqual({
    it: 'Bella',
  });
});

it.each([
  ['hull ', 'boats.duplicateSpec'],
  ['', 'validation.required'],
  ['__name__', 'validation.invalid'],
])('refuses the spec label "%s" with %s', (label, message) => {
  const specRows = [
    { label: 'Hull', value: 'GRP' },
    { label, value: 'Wood' },
  ];

  expect(parseForm({ specRows }).error?.issues).toMatchObject([
    { path: ['specRows', 1, 'label'], message },
  ]);
});
