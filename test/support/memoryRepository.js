import { dayOf, isWithin } from '@/domain/days';
import { findInNote } from '@/domain/search';

const place = ({ takenAt, createdAt, id }) => takenAt + createdAt + id;

/** The repository's contract in its plainest form. */
export function createMemoryRepository() {
  let profile = null;
  let entries = new Map();

  const list = ({ having, search, days, before, after, ids, inLastImport, limit = Infinity } = {}) =>
    [...entries.values()]
      .filter((entry) => !having || entry[having] !== null)
      .filter((entry) => isWithin(dayOf(entry.takenAt), { from: -Infinity, to: Infinity, ...days }))
      .filter((entry) => !search || findInNote(entry.note ?? '', search))
      .filter((entry) => !inLastImport || entry.inLastImport)
      .filter((entry) => !ids || ids.includes(entry.id))
      .filter((entry) => !after || place(entry) > place(after))
      .filter((entry) => !before || place(entry) < place(before))
      .sort((a, b) => (place(a) < place(b) ? 1 : -1))
      .slice(...(after ? [-limit] : [0, limit]))
      .map((entry) => ({ ...entry }));
  const unmarked = (rows) => new Map(rows.map((entry) => [entry.id, { ...entry, inLastImport: false }]));

  return {
    getProfile: async () => profile && { ...profile },
    saveProfile: async (next) => void (profile = { ...next }),
    listMeasurements: async (filter) => list(filter),
    countMeasurements: async (filter) => list(filter).length,
    firstDay: async (having) =>
      list({ having })
        .map(({ takenAt }) => dayOf(takenAt))
        .at(-1),
    saveMeasurement: async (entry) => void entries.set(entry.id, { ...entry }),
    mapMeasurements: async (map) => (entries.size > 0 ? [map(list())] : []),
    listCompared: async (filter) =>
      list(filter).map((entry) => {
        const having = entry.weightKg === null ? 'waistCm' : 'weightKg';
        return { entry, previous: list({ having, before: entry })[0]?.[having] ?? null };
      }),
    async updateMeasurement(id, changes) {
      if (entries.has(id)) entries.set(id, { ...entries.get(id), ...changes });
      return list({ ids: [id] })[0] ?? null;
    },
    async deleteMeasurement(id) {
      const entry = entries.get(id) ?? null;
      entries.delete(id);
      return entry;
    },
    async dailyMeans(field, days) {
      const byDay = new Map();
      for (const entry of list({ having: field, days }).reverse()) {
        const day = dayOf(entry.takenAt);
        byDay.set(day, [...(byDay.get(day) ?? []), entry[field]]);
      }
      return [...byDay].map(([day, values]) => ({
        day,
        value: values.reduce((a, b) => a + b) / values.length,
      }));
    },
    async addMeasurements(batches, onProgress) {
      const next = unmarked(list());
      for (const batch of batches) {
        for (const entry of batch) {
          if (next.has(entry.id)) throw new Error('UNIQUE constraint failed');
          next.set(entry.id, { ...entry });
        }
        onProgress?.(next.size - entries.size);
      }
      entries = next;
    },
    async undoImport() {
      const imported = list({ inLastImport: true });
      const gone = imported.filter(({ createdAt, updatedAt }) => createdAt === updatedAt);
      for (const { id } of gone) entries.delete(id);
      entries = unmarked(list());
      return { removed: gone.length, kept: imported.length - gone.length };
    },
    async restore(next, batches) {
      profile = { ...next };
      for (const entry of [...batches].flat()) entries.set(entry.id, { ...entry });
    },
    async changedSince(moment) {
      const times = list()
        .map(({ updatedAt }) => updatedAt)
        .filter((at) => at > moment)
        .sort();
      return { count: times.length, first: times[0] ?? null };
    },
    async clearAll() {
      profile = null;
      entries.clear();
    },
  };
}
