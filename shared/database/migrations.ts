const SCHEMA_VERSION_1 = `
  CREATE TABLE tracks (
    id TEXT PRIMARY KEY CHECK (id IN ('pump', 'cgm')),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    enabledSiteIds TEXT NOT NULL CHECK (json_type(enabledSiteIds) = 'array'),
    wearHours INTEGER NOT NULL CHECK (wearHours BETWEEN 12 AND 720),
    restDays INTEGER NOT NULL CHECK (restDays BETWEEN 1 AND 60),
    reminderOn INTEGER NOT NULL CHECK (reminderOn IN (0, 1)),
    reminderLeadHours INTEGER NOT NULL CHECK (reminderLeadHours BETWEEN 0 AND 12),
    eveningReminderOn INTEGER NOT NULL CHECK (eveningReminderOn IN (0, 1)),
    overdueReminderOn INTEGER NOT NULL CHECK (overdueReminderOn IN (0, 1)),
    handoffOn INTEGER NOT NULL CHECK (handoffOn IN (0, 1)),
    handoffUrl TEXT,
    updatedAt TEXT NOT NULL,
    pending INTEGER NOT NULL CHECK (pending IN (0, 1))
  ) STRICT;

  CREATE TABLE placements (
    id TEXT PRIMARY KEY,
    trackId TEXT CHECK (trackId IN ('pump', 'cgm')),
    siteId TEXT,
    placedAt TEXT,
    manualRemovedAt TEXT CHECK (manualRemovedAt >= placedAt),
    note TEXT CHECK (length(note) <= 500),
    createdAt TEXT,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL CHECK (deleted IN (0, 1)),
    pending INTEGER NOT NULL CHECK (pending IN (0, 1)),
    CONSTRAINT placementHasContent CHECK (
      deleted = 1 OR (trackId NOTNULL AND siteId NOTNULL AND placedAt NOTNULL AND note NOTNULL AND createdAt NOTNULL)
    ),
    CONSTRAINT tombstoneHasNoContent CHECK (
      deleted = 0 OR coalesce(trackId, siteId, placedAt, manualRemovedAt, note, createdAt) IS NULL
    )
  ) STRICT;
  CREATE INDEX placementsByTime ON placements (trackId, placedAt, createdAt, id);
  CREATE INDEX placementsBySite ON placements (trackId, siteId, placedAt, createdAt, id);
  CREATE INDEX pendingPlacements ON placements (pending) WHERE pending = 1;

  -- Non-deleted placements, with removedAt derived from the next placement of the track.
  CREATE VIEW placementHistory AS
  SELECT id, trackId, siteId, placedAt, manualRemovedAt, note, createdAt, updatedAt,
    coalesce(manualRemovedAt, (
      SELECT later.placedAt FROM placements AS later
      WHERE later.trackId = placement.trackId
        AND (later.placedAt, later.createdAt, later.id) > (placement.placedAt, placement.createdAt, placement.id)
      ORDER BY later.placedAt, later.createdAt, later.id
      LIMIT 1
    )) AS removedAt
  FROM placements AS placement
  WHERE deleted = 0;

  CREATE TABLE sitePauses (
    siteId TEXT PRIMARY KEY,
    pausedUntil TEXT,
    updatedAt TEXT NOT NULL,
    pending INTEGER NOT NULL CHECK (pending IN (0, 1))
  ) STRICT;

  -- One row. updatedAt and pending describe bodyFigureId, the only synced column.
  CREATE TABLE preferences (
    id TEXT PRIMARY KEY DEFAULT 'default' CHECK (id = 'default'),
    bodyFigureId TEXT NOT NULL DEFAULT 'medium',
    updatedAt TEXT NOT NULL DEFAULT '1970-01-01T00:00:00.000Z',
    pending INTEGER NOT NULL DEFAULT 0 CHECK (pending IN (0, 1)),
    onboardingDone INTEGER NOT NULL DEFAULT 0 CHECK (onboardingDone IN (0, 1)),
    disclaimerAcceptedAt TEXT,
    syncEnabled INTEGER NOT NULL DEFAULT 1 CHECK (syncEnabled IN (0, 1)),
    syncState TEXT NOT NULL DEFAULT 'off' CHECK (syncState IN ('on', 'off', 'error')),
    syncCause TEXT DEFAULT 'notChecked',
    lastSyncAt TEXT,
    CONSTRAINT onboardingRequiresDisclaimer CHECK (onboardingDone = 0 OR disclaimerAcceptedAt NOTNULL)
  ) STRICT;
  INSERT INTO preferences DEFAULT VALUES;

  -- Every row that syncs, under its record type and id.
  CREATE VIEW syncedRows AS
  SELECT 'Placement' AS type, id, updatedAt, pending FROM placements
  UNION ALL SELECT 'Track', id, updatedAt, pending FROM tracks
  UNION ALL SELECT 'SitePause', siteId, updatedAt, pending FROM sitePauses
  UNION ALL SELECT 'Preferences', id, updatedAt, pending FROM preferences;

  -- No row until the journal is bound to an iCloud account.
  CREATE TABLE syncCheckpoint (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    accountId TEXT NOT NULL,
    cursor TEXT,
    formatVersion INTEGER NOT NULL,
    zoneState TEXT NOT NULL CHECK (zoneState IN ('unseen', 'seen', 'deleted'))
  ) STRICT;

  CREATE TABLE scheduledReminders (
    notificationId TEXT PRIMARY KEY,
    trackId TEXT NOT NULL CHECK (trackId IN ('pump', 'cgm')),
    fireAt TEXT NOT NULL
  ) STRICT;
`;

/** The entry at index n migrates `user_version` n to n + 1. A released entry must never change. */
export const MIGRATIONS: string[] = [SCHEMA_VERSION_1];
