export const SYNC_MIGRATION = `
  CREATE TABLE connections (
    destination TEXT PRIMARY KEY,
    enabled INTEGER NOT NULL,
    connectedAt INTEGER,
    accountId TEXT NOT NULL,
    accountLabel TEXT
  );

  -- workoutId is not a foreign key, because a removal job outlives its workout.
  CREATE TABLE syncJobs (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    workoutId TEXT NOT NULL,
    destination TEXT NOT NULL,
    accountId TEXT NOT NULL,
    operation TEXT NOT NULL DEFAULT 'send',
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    nextTryAt INTEGER NOT NULL DEFAULT 0,
    lastAttemptAt INTEGER,
    lastError TEXT,
    errorKind TEXT,
    userMessage TEXT,
    remoteId TEXT,
    uploadId TEXT,
    isBacklog INTEGER NOT NULL DEFAULT 0,
    needsUpdate INTEGER NOT NULL DEFAULT 0,
    -- 1 when the rower asked for this one workout, which overrides its eligibility.
    isRequested INTEGER NOT NULL DEFAULT 0,
    UNIQUE (workoutId, destination, accountId)
  );

  CREATE INDEX syncJobsByState ON syncJobs (destination, state, isBacklog);
  CREATE INDEX syncJobsByRemoteId ON syncJobs (remoteId, destination);

  CREATE TABLE deletedWorkouts (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    durationS REAL NOT NULL,
    logbookResultId TEXT
  );

  CREATE INDEX deletedWorkoutsByEnd ON deletedWorkouts (endedAt);
  CREATE INDEX deletedWorkoutsByResult ON deletedWorkouts (logbookResultId);
  CREATE INDEX workoutsByEnd ON workouts (endedAt);
`;
