// Child tables reference the integer workoutKey, since a UUID would add 36 bytes to every stroke.
export const WORKOUTS_MIGRATION = `
  CREATE TABLE workouts (
    workoutKey INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    timeZone TEXT NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    localDate TEXT NOT NULL,
    type TEXT NOT NULL,
    targetValue INTEGER,
    targetPace REAL,
    intervals TEXT,
    opponentWorkoutId TEXT,
    distanceM REAL NOT NULL,
    durationS REAL NOT NULL,
    restDistanceM REAL NOT NULL,
    restDurationS REAL NOT NULL,
    avgPace REAL NOT NULL,
    avgRate REAL NOT NULL,
    avgWatts REAL NOT NULL,
    avgHr REAL,
    maxHr REAL,
    heartRateSource TEXT,
    calories REAL NOT NULL,
    dragFactor INTEGER,
    note TEXT NOT NULL,
    status TEXT NOT NULL,
    endReason TEXT,
    isContinued INTEGER NOT NULL,
    source TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    hasStrokes INTEGER NOT NULL,
    needsSyncJobs INTEGER NOT NULL DEFAULT 0,
    analysisVersion INTEGER NOT NULL DEFAULT 0
  );

  -- Orders History and covers the sums by day, week and month.
  CREATE INDEX workoutsByDate ON workouts (status, localDate, startedAt, id, type, distanceM, durationS);
  CREATE INDEX workoutsByType ON workouts (status, type, localDate, startedAt, id, distanceM);
  CREATE INDEX workoutsNeedingSyncJobs ON workouts (workoutKey) WHERE needsSyncJobs = 1;
  CREATE INDEX workoutsByAnalysisVersion ON workouts (analysisVersion);

  CREATE TABLE splits (
    workoutKey INTEGER NOT NULL REFERENCES workouts ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    durationS REAL NOT NULL,
    pace REAL NOT NULL,
    rate REAL NOT NULL,
    watts REAL NOT NULL,
    avgHr REAL,
    restDistanceM REAL NOT NULL,
    restDurationS REAL NOT NULL,
    isEstimated INTEGER NOT NULL,
    PRIMARY KEY (workoutKey, "index")
  ) WITHOUT ROWID;

  CREATE TABLE strokes (
    workoutKey INTEGER NOT NULL REFERENCES workouts ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    t REAL NOT NULL,
    distanceM REAL NOT NULL,
    pace REAL NOT NULL,
    rate REAL NOT NULL,
    watts REAL NOT NULL,
    driveLengthM REAL NOT NULL,
    driveTimeS REAL NOT NULL,
    peakForce REAL NOT NULL,
    forceCurve BLOB,
    hr INTEGER,
    segmentIndex INTEGER NOT NULL,
    intervalIndex INTEGER NOT NULL,
    isRest INTEGER NOT NULL,
    restElapsedS REAL NOT NULL,
    restDistanceM REAL NOT NULL,
    pausedS REAL NOT NULL,
    isAfterGap INTEGER NOT NULL,
    PRIMARY KEY (workoutKey, "index")
  ) WITHOUT ROWID;
`;
