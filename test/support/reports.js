/** What the app has reported in this test. Any other warning still prints. */
export const reports = [];

const { warn } = console;
global.__DEV__ = true;
console.warn = (...parts) =>
  String(parts[0]).startsWith('Failed: ') ? reports.push(parts.join(' ')) : warn(...parts);
beforeEach(() => void reports.splice(0));
