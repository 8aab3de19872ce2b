/**
 * What a mocked health library holds. `days` is metric → local date → value, and `beats` is instant → heart rate.
 * `refused` was turned down in the prompt; `neverAsked` was never in one. `writes` records any attempt to write.
 */
export const state = {};

export function hold(contents) {
  Object.assign(
    state,
    {
      days: {},
      beats: {},
      refused: [],
      neverAsked: [],
      writes: [],
      present: true,
      started: false,
      historyDays: Infinity,
    },
    contents,
  );
}

export const recordWrite = (...what) => void state.writes.push(what);
