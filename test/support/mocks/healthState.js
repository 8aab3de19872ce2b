/**
 * What a mocked health library holds. `days` is metric → local date → value, each a record that lasts the whole day.
 * `beats` is instant → heart rate, and `workout` is the same in one long record. `refused` was turned down in the prompt;
 * `neverAsked` was never in one. Nothing before `readableFrom` can be read: `oldAndroid` refuses to, and others trim.
 * `writes` records any attempt to write, and `handedOver` counts the single records that were read.
 */
export const state = {};

export function hold(contents) {
  const empty = { days: {}, beats: {}, workout: {}, refused: [], neverAsked: [], writes: [], handedOver: 0 };
  Object.assign(
    state,
    empty,
    { present: true, started: false, readableFrom: 0, oldAndroid: false },
    contents,
  );
}

export const recordWrite = (...what) => void state.writes.push(what);

/** So many days on, at the same time on the wall clock. */
export function daysOn(date, days) {
  const moved = new Date(date);
  moved.setDate(moved.getDate() + days);
  return moved;
}

/** A total counts each record by the share of it that lies in the span. Undefined where none does. */
export function statistic(metric, summed, from, to) {
  const parts = Object.entries(state.days[metric] ?? {}).flatMap(([date, value]) => {
    const [start, end] = [0, 1].map((days) => daysOn(`${date}T12:00`, days).setHours(0));
    const share = (Math.min(end, to) - Math.max(start, from, state.readableFrom)) / (end - start);
    return share > 0 ? value * (summed ? share : 1) : [];
  });
  return parts.length > 0 ? parts.reduce((a, b) => a + b) / (summed ? 1 : parts.length) : undefined;
}

export const samplesOf = (beats) =>
  Object.entries(beats).map(([time, value]) => ({ time: new Date(time), value }));

export function page(records, timeOf, ascending, size) {
  const given = records.toSorted((a, b) => (timeOf(a) - timeOf(b)) * (ascending ? 1 : -1)).slice(0, size);
  state.handedOver += given.length;
  return given;
}
