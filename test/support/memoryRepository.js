import { dayOf, isWithin } from '@/domain/days';

const place = ({ takenAt, createdAt, id }) => takenAt + createdAt + id;

/** The repository's contract in its plainest form. */
export function createMemoryRepository() {
  let profile = null;
  let entries = new Map();

  const list = ({ having, days, before, limit } = {}) =>
    [...entries.values()]
      .filter((entry) => !having || entry[having] !== null)
      .filter((entry) => !days || isWithin(dayOf(entry.takenAt), days))
      .filter((entry) => !before || place(entry) < place(before))
      .sort((a, b) => (place(a) < place(b) ? 1 : -1))
      .slice(0, limit)
      .map((entry) => ({ ...entry }));

  return {
    getProfile: async () => profile && { ...profile },
    saveProfile: async (next) => void (profile = { ...next }),
    listMeasurements: async (filter) => list(filter),
    countMeasurements: async () => entries.size,
    saveMeasurement: async (entry) => void entries.set(entry.id, { ...entry }),
    deleteMeasurement: async (id) => void entries.delete(id),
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
      const next = new Map(entries);
      for (const batch of batches) {
        for (const entry of batch) {
          if (next.has(entry.id)) throw new Error('UNIQUE constraint failed');
          next.set(entry.id, { ...entry });
        }
        onProgress?.(next.size - entries.size);
      }
      entries = next;
    },
    async clearAll() {
      profile = null;
      entries.clear();
    },
  };
}
