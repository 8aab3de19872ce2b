import * as fc from 'fast-check';

import { cursorAfter } from '@/domain/entryOrder';
import { extended, refreshed, touchedBy } from '@/domain/history';

import { createMemoryRepository } from '../support/memoryRepository';
import { daysAgo } from '../support/records';

const PAGE = 3;
const values = fc
  .tuple(fc.nat(12), fc.option(fc.integer({ min: 60, max: 90 }), { freq: 3 }), fc.boolean())
  .map(([age, weightKg, both]) => ({
    takenAt: daysAgo(age).takenAt,
    weightKg,
    waistCm: both || !weightKg ? 80 + age : null,
  }));
const step = fc.oneof(fc.constantFrom('newer', 'older'), fc.tuple(fc.nat(15).map(String), fc.option(values)));

test('after any writes and paging from any start, the rows are those of a fresh read', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(values, { minLength: 8, maxLength: 14 }),
      fc.nat(12),
      fc.array(step),
      async (held, age, steps) => {
        const repository = createMemoryRepository();
        const stored = (id, fields) => ({ ...fields, id, createdAt: '2026' });
        await repository.addMeasurements([held.map((fields, id) => stored(String(id), fields))]);
        const start = cursorAfter(daysAgo(age).takenAt);
        let stretch = { rows: [], newer: start, older: start };

        async function page(direction) {
          if (!stretch[direction]) return;
          const filter = { [direction === 'older' ? 'before' : 'after']: stretch[direction], limit: PAGE };
          stretch = extended(stretch, direction, await repository.listCompared(filter), PAGE);
        }
        async function write(id, fields) {
          const was = await repository.deleteMeasurement(id);
          if (fields) await repository.saveMeasurement(stored(id, fields));
          const ids = touchedBy(stretch, [was, fields && stored(id, fields)].filter(Boolean));
          stretch = refreshed(stretch, ids, await repository.listCompared({ ids }));
        }

        for (const next of ['older', ...steps]) await (Array.isArray(next) ? write(...next) : page(next));
        while (stretch.newer ?? stretch.older) await page(stretch.newer ? 'newer' : 'older');
        expect(stretch.rows).toMatchObject(await repository.listCompared());
      },
    ),
  );
});
