/** Santiago's daylight saving skips midnight; Kolkata's offset is not a whole hour. */
const ZONES = [
  'America/New_York',
  'Europe/Copenhagen',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'America/Santiago',
];

export function inEveryZone(suite) {
  describe.each(ZONES)('in %s', (zone) => {
    beforeAll(() => setTimeZone(zone));
    afterAll(() => setTimeZone());
    suite(zone);
  });
}
