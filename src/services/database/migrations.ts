/**
 * Numbered by their place here, from 1; `user_version` holds the last one applied. A released migration
 * is never edited. A figure's column is ANY: a number, or text kept exactly as it was typed.
 * A newly declared field needs no SQL: it gets its column when any migration runs.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE valuations (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    status TEXT NOT NULL,
    currency TEXT NOT NULL,
    valuationDate TEXT NOT NULL,
    roundingMode TEXT NOT NULL,
    replacementValue ANY,
    salvagePercent ANY,
    effectiveAgeYears ANY,
    selectedMethods TEXT NOT NULL,
    manualOverride INTEGER NOT NULL,
    includedInAverage TEXT NOT NULL,
    recommendedAverage REAL,
    finalValue REAL,
    roundingStep REAL,
    dateKey TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    reportNumber TEXT NOT NULL,
    client TEXT NOT NULL,
    owner TEXT NOT NULL,
    purpose TEXT NOT NULL,
    basisOfValue TEXT,
    inspectionDate TEXT,
    adopted TEXT,
    assumptions TEXT NOT NULL,
    disclaimer TEXT
  ) STRICT;
  CREATE INDEX valuationsByDate ON valuations (dateKey, searchText);
  CREATE INDEX valuationsByName ON valuations (nameKey, searchText);

  CREATE TABLE assets (
    valuationId TEXT PRIMARY KEY REFERENCES valuations ON DELETE CASCADE,
    type TEXT NOT NULL,
    brand TEXT NOT NULL,
    model TEXT NOT NULL,
    serial TEXT NOT NULL,
    yearMade ANY,
    acquisitionDate TEXT,
    usageValue ANY,
    usageUnit TEXT NOT NULL,
    usefulLifeYears ANY,
    condition INTEGER,
    location TEXT NOT NULL,
    details TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE photos (
    valuationId TEXT REFERENCES valuations ON DELETE CASCADE,
    "order" INTEGER,
    id TEXT NOT NULL UNIQUE,
    localUri TEXT NOT NULL,
    caption TEXT NOT NULL,
    PRIMARY KEY (valuationId, "order")
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE methodInputs (
    valuationId TEXT REFERENCES valuations ON DELETE CASCADE,
    method TEXT,
    params TEXT NOT NULL,
    result REAL,
    resultError TEXT,
    PRIMARY KEY (valuationId, method)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE comparables (
    valuationId TEXT REFERENCES valuations ON DELETE CASCADE,
    "order" INTEGER,
    id TEXT NOT NULL,
    price ANY,
    ageYears ANY,
    usage ANY,
    extraVar ANY,
    description TEXT NOT NULL,
    PRIMARY KEY (valuationId, "order")
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE costLines (
    valuationId TEXT REFERENCES valuations ON DELETE CASCADE,
    "order" INTEGER,
    id TEXT NOT NULL,
    label TEXT NOT NULL,
    amount ANY,
    PRIMARY KEY (valuationId, "order")
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE strayFiles (localUri TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
  `,
  `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    dateKey TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    isUnexported INTEGER
  ) STRICT;

  ALTER TABLE valuations ADD COLUMN projectId TEXT REFERENCES projects ON DELETE CASCADE;
  ALTER TABLE valuations ADD COLUMN isUnexported INTEGER;
  CREATE INDEX valuationsByProject ON valuations (projectId, isUnexported);
  DROP INDEX valuationsByDate;
  DROP INDEX valuationsByName;
  CREATE INDEX valuationsByDate ON valuations (projectId, dateKey, searchText);
  CREATE INDEX valuationsByName ON valuations (projectId, nameKey, searchText) WHERE projectId IS NULL;
  `,
];
