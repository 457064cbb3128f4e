// The constraints repeat the limits in src/domain as literals, because a released migration must
// not change when a limit does. `rowId` is a compact key for joins; `id` is the UUID.
export const initialSchema = `
CREATE TABLE checkIns (
  rowId INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  timeZoneOffsetMinutes INTEGER NOT NULL CHECK (timeZoneOffsetMinutes BETWEEN -720 AND 840),
  localDate TEXT NOT NULL CHECK (length(localDate) = 10),
  mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
  energy INTEGER CHECK (energy BETWEEN 1 AND 5),
  sleepHours REAL CHECK (sleepHours BETWEEN 0 AND 24 AND sleepHours * 2 = round(sleepHours * 2)),
  steps INTEGER CHECK (steps >= 0),
  latitude REAL CHECK (latitude BETWEEN -90 AND 90),
  longitude REAL CHECK (longitude BETWEEN -180 AND 180),
  placeName TEXT CHECK (length(placeName) <= 120),
  source TEXT NOT NULL CHECK (source IN ('phone', 'watch')),
  searchText TEXT NOT NULL,
  note TEXT NOT NULL CHECK (length(note) <= 1000),
  CHECK ((latitude IS NULL) = (longitude IS NULL))
) STRICT;

-- The first three columns are the order of every list. The last two let daily averages, the mood
-- filter and the search run on the index alone.
CREATE INDEX checkInsByDate ON checkIns (localDate, createdAt, rowId, mood, searchText);

CREATE TABLE triggers (
  rowId INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  normalizedName TEXT NOT NULL UNIQUE,
  createdAt TEXT NOT NULL,
  isArchived INTEGER NOT NULL DEFAULT 0 CHECK (isArchived IN (0, 1)),
  useCount INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE checkInTriggers (
  checkInRowId INTEGER NOT NULL REFERENCES checkIns (rowId) ON DELETE CASCADE,
  triggerRowId INTEGER NOT NULL REFERENCES triggers (rowId),
  PRIMARY KEY (checkInRowId, triggerRowId)
) STRICT, WITHOUT ROWID;

CREATE INDEX checkInTriggersByTrigger ON checkInTriggers (triggerRowId);

-- A stored count keeps the trigger picker's query independent of the size of the history.
CREATE TRIGGER incrementUseCount AFTER INSERT ON checkInTriggers BEGIN
  UPDATE triggers SET useCount = useCount + 1 WHERE rowId = NEW.triggerRowId;
END;

CREATE TRIGGER decrementUseCount AFTER DELETE ON checkInTriggers BEGIN
  UPDATE triggers SET useCount = useCount - 1 WHERE rowId = OLD.triggerRowId;
END;

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
  position INTEGER NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE taskCompletions (
  id TEXT PRIMARY KEY,
  taskId TEXT NOT NULL REFERENCES tasks (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (length(date) = 10),
  completedAt TEXT NOT NULL,
  UNIQUE (taskId, date)
) STRICT;

-- weekdays and notificationIds are JSON arrays.
CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('checkin', 'task')),
  taskId TEXT UNIQUE REFERENCES tasks (id) ON DELETE CASCADE,
  time TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
  weekdays TEXT NOT NULL CHECK (json_array_length(weekdays) BETWEEN 1 AND 7),
  isEnabled INTEGER NOT NULL CHECK (isEnabled IN (0, 1)),
  notificationIds TEXT NOT NULL DEFAULT '[]',
  CHECK ((kind = 'task') = (taskId IS NOT NULL))
) STRICT;

CREATE TABLE resources (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
  type TEXT NOT NULL CHECK (type IN ('phone', 'text', 'web')),
  value TEXT NOT NULL CHECK (length(value) BETWEEN 1 AND 500),
  note TEXT NOT NULL CHECK (length(note) <= 200),
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE hiddenResources (bundledResourceId TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

-- A receipt outlives its check-in, so a redelivered watch item cannot restore a deleted one.
CREATE TABLE watchReceipts (checkInId TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  isOnboardingDone INTEGER NOT NULL DEFAULT 0 CHECK (isOnboardingDone IN (0, 1)),
  isAnalyticsEnabled INTEGER NOT NULL DEFAULT 1 CHECK (isAnalyticsEnabled IN (0, 1)),
  installId TEXT NOT NULL DEFAULT (lower(hex(randomblob(16)))),
  isLockEnabled INTEGER NOT NULL DEFAULT 0 CHECK (isLockEnabled IN (0, 1)),
  isBiometricsEnabled INTEGER NOT NULL DEFAULT 0 CHECK (isBiometricsEnabled IN (0, 1)),
  failedAttemptCount INTEGER NOT NULL DEFAULT 0 CHECK (failedAttemptCount >= 0),
  lockedUntil TEXT,
  isLocationEnabled INTEGER NOT NULL DEFAULT 1 CHECK (isLocationEnabled IN (0, 1)),
  lastSleepHours REAL NOT NULL DEFAULT 7 CHECK (lastSleepHours BETWEEN 0 AND 24),
  regionCode TEXT,
  lastBackupAt TEXT,
  dataDeletedAt TEXT
) STRICT;

INSERT INTO settings (id) VALUES (1);
`;
