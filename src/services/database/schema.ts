import { sql } from 'drizzle-orm/sql';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Goal, ThemeChoice, Units, UnitSystem } from '@/domain/model';

export const profile = sqliteTable('profile', {
  id: text().$type<'me'>().primaryKey(),
  heightCm: real().notNull(),
  unitSystem: text().$type<UnitSystem>().notNull(),
  ownUnits: text({ mode: 'json' }).$type<Partial<Units>>().notNull().default({}),
  goal: text({ mode: 'json' }).$type<Goal>(),
  theme: text().$type<ThemeChoice>().notNull(),
  disclaimerAcceptedAt: text().notNull(),
  healthConnected: integer({ mode: 'boolean' }).notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const measurement = sqliteTable(
  'measurement',
  {
    id: text().primaryKey(),
    takenAt: text().notNull(),
    weightKg: real(),
    waistCm: real(),
    note: text(),
    importKey: text(),
    inLastImport: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('measurement_takenAt').on(table.takenAt, table.createdAt, table.id),
    // These two find a metric's latest value at once, and give its daily means without reading the table.
    index('measurement_weight')
      .on(table.takenAt, table.weightKg)
      .where(sql`weightKg is not null`),
    index('measurement_waist')
      .on(table.takenAt, table.waistCm)
      .where(sql`waistCm is not null`),
    // Counts what is in no backup.
    index('measurement_updatedAt').on(table.updatedAt),
    // A search reads this alone, however many entries have no note.
    index('measurement_note')
      .on(table.takenAt, table.createdAt, table.id, table.note)
      .where(sql`note is not null`),
  ],
);
