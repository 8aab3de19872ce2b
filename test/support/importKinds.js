const DAYS = ['04', '08', '13', '19', '23'];
const KG = [68.2, 68.5, 67.9, 67.6, 67.3];
const lines = (header, write) =>
  [header, ...DAYS.map((day, at) => write(`2026-05-${day}`, KG[at], at, day))].filter(Boolean).join('\n');
const pounds = (kg) => (kg * 2.20462).toFixed(1);
const kg = { weightKgUnit: 'kg' };

/** Files as people keep them. With `answers`, which are all that may be asked, each gives `weights` on five days of May 2026. */
export const KINDS = [
  {
    kind: 'two columns that differ',
    text: lines('Date,Weight am (kg),Weight pm (kg)', (date, w) => `${date},${w - 0.2},${w}`),
    answers: { weightKgColumn: 'Weight pm (kg)' },
  },
  {
    kind: 'tables side by side',
    twoInARow: true,
    text: 'Date,kg,,Date,kg\n2026-05-04,68.2,,2026-05-19,67.6\n2026-05-08,68.5,,2026-05-23,67.3\n2026-05-13,67.9',
  },
  {
    kind: 'a second heading',
    text: lines('Date,Weight (kg)', (date, w, at) => `${at === 3 ? 'Date,Scale\n' : ''}${date},${w}`),
    answers: { continues: 'yes' },
  },
  {
    kind: 'a later table',
    text: `${lines('Date,Weight (kg)', (date, w) => `${date},${w}`)}\nOn,Heart\n2026-05-05,64`,
    answers: { continues: 'no' },
  },
  {
    kind: 'stones, pounds and ounces',
    text: lines(
      'Date,st,lb,oz',
      (date, w) => `${date},10,${Math.floor(w * 2.20462 - 140)},${Math.round(((w * 2.20462) % 1) * 16)}`,
    ),
  },
  {
    kind: 'stones that read both ways',
    text: lines('Date,Weight (st)', (date, _, at) => `${date},10.${11 - at}`),
    answers: { weightKgUnit: 'stlb' },
    weights: [68.5, 68, 67.6, 67.1, 66.7],
  },
  { kind: 'grams', text: lines('Date,Weight (g)', (date, w) => `${date},${w * 1000}`) },
  {
    kind: 'UTC beside an offset',
    text: lines(
      'start_time,weight,time_offset',
      (_, w, at, day) => `2026-05-${+day + 1} 02:00,${w},UTC-0400`,
    ),
    answers: kg,
  },
  {
    kind: 'UTC in the heading',
    text: lines('Date (UTC),kg', (_, w, at, day) => `2026-05-${+day + 1} 02:00,${w}`),
  },
  {
    kind: 'a column of zones',
    text: lines('Date,kg,Zone', (_, w, at, day) => `2026-05-${+day + 1} 08:00,${w},Asia/Tokyo`),
  },
  {
    kind: 'people by number',
    text: lines('Date,Id,kg', (date, w) => `${date},7002,${w + 20}\n${date},7001,${w}`),
    answers: { person: '7001' },
  },
  {
    kind: 'people of like weight',
    text: lines('Date,User,kg', (date, w) => `${date},A,${w + 1}\n${date},B,${w}`),
    answers: { person: 'B' },
  },
  {
    kind: 'people with no column',
    text: lines('Date,kg', (date, w) => `${date},${w + 20}\n${date},${w}`),
    answers: { level: 'only lower' },
  },
  {
    kind: 'a deleted row',
    text: lines('Date,Weight (lb),Deleted\n2026-05-01,190,true', (date, w) => `${date},${pounds(w)},false`),
  },
  {
    kind: 'an unreadable waist',
    text: lines('Date,kg,Waist (cm)', (date, w, at) => `${date},${w},${at ? 80 : '?'}`),
  },
  {
    kind: 'an unknown heading',
    text: lines('Date,Scale', (date, w) => `${date},${w}`),
    answers: { weightKgColumn: 'Scale', ...kg },
  },
  {
    kind: 'no header',
    text: lines('', (date, w) => `${date.replaceAll('-', '')}\t${w}\n# fine`),
    answers: kg,
  },
  {
    kind: 'no header and several numbers',
    text: lines('', (date, w, at) => `${date},${31 - at / 10},${pounds(w)}`),
    answers: { weightKgColumn: 3, weightKgUnit: 'lb' },
  },
  {
    kind: 'six-digit dates',
    text: lines('date kg', (_, w, at, day) => `2605${day} ${w}`),
    answers: { dateOrder: 'ymd' },
  },
  {
    kind: 'dates with spaces',
    text: lines('Weight Date', (_, w, at, day) => `${w} May ${day} 07:00:00 EDT 2026`),
    answers: kg,
  },
  {
    kind: 'a date in three columns',
    text: lines('Year,Month,Day,kg', (_, w, at, day) => `2026,5,${+day},${w}`),
  },
  {
    kind: 'no year',
    text: lines('Date,kg', (_, w, at, day) => `${day} May,${w}`),
    answers: { year: '2026' },
  },
  {
    kind: 'JSON',
    text: JSON.stringify({
      data: DAYS.map((day, at) => ({ date: `05/${day}/26`, body: { weight: KG[at] } })),
    }),
    answers: kg,
  },
].map((file) => ({ answers: {}, weights: KG, days: DAYS.map(Number), ...file }));
