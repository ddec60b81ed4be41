import { z } from 'zod';

import { createResolver } from './createResolver';

const schema = z.object({
  name: z.string().trim().min(1, 'Enter a name').regex(/\w/, 'Use letters'),
  times: z.array(z.object({ time: z.string().length(5, 'Choose a time') })),
});

async function resolveValues(values: z.input<typeof schema>) {
  return createResolver(schema)(values, undefined, { fields: {}, shouldUseNativeValidation: false });
}

it('returns the parsed values of a valid form', async () => {
  expect(await resolveValues({ name: ' Miso ', times: [] })).toEqual({
    values: { name: 'Miso', times: [] },
    errors: {},
  });
});

it('reports the first issue of a field', async () => {
  expect(await resolveValues({ name: '', times: [] })).toMatchObject({ errors: { name: { message: 'Enter a name' } } });
});

it('nests the issue of an array item under its index', async () => {
  const { errors } = await resolveValues({ name: 'Miso', times: [{ time: '07:00' }, { time: '' }] });

  expect(errors).toHaveProperty('times.1.time.message', 'Choose a time');
});
