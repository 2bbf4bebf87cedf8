PRAGMA foreign_keys = OFF;
BEGIN TRANSACTION;
CREATE TABLE bestEfforts (
    workoutKey INTEGER NOT NULL REFERENCES workouts ON DELETE CASCADE,
    "key" TEXT NOT NULL,
    value REAL NOT NULL,
    scope TEXT NOT NULL,
    speed REAL NOT NULL,
    achievedAt INTEGER NOT NULL,
    PRIMARY KEY (workoutKey, "key")
  ) WITHOUT ROWID;
CREATE TABLE connections (
    destination TEXT PRIMARY KEY,
    enabled INTEGER NOT NULL,
    connectedAt INTEGER,
    accountId TEXT NOT NULL,
    accountLabel TEXT
  );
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
CREATE TABLE recordingCheckpoints (
    monitorId TEXT PRIMARY KEY,
    checkpoint TEXT NOT NULL
  ) WITHOUT ROWID;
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
INSERT INTO "splits" VALUES(1,0,500.0,120.0,120.0,24.0,203.0,146.0,40.0,60.0,0);
INSERT INTO "splits" VALUES(1,1,500.0,120.0,120.0,24.0,203.0,154.0,0.0,0.0,0);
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
INSERT INTO "strokes" VALUES(1,0,2.5,10.4,120.0,24.0,203.0,1.42,0.78,700.0,X'000040016202BC021C0204010000',120,0,0,0,0.0,0.0,0.0,0);
INSERT INTO "strokes" VALUES(1,1,120.0,500.0,120.0,24.0,203.0,1.42,0.78,700.0,X'000040016202BC021C0204010000',162,0,0,1,4.0,9.0,0.0,0);
INSERT INTO "strokes" VALUES(1,2,122.5,510.4,120.0,24.0,203.0,1.42,0.78,700.0,X'000040016202BC021C0204010000',130,1,1,0,0.0,0.0,0.0,0);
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
CREATE TABLE workoutAnalyses (
    workoutKey INTEGER PRIMARY KEY REFERENCES workouts ON DELETE CASCADE,
    analysis TEXT NOT NULL
  );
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
INSERT INTO "workouts" VALUES(1,'5f0c7a52-6d1e-4b7a-9c34-0e8b2d41a9f6',1799390520000,1799390760000,'Europe/London',0,'2027-01-08','intervals',NULL,NULL,'[{"type":"distance","targetValue":500,"restDurationS":60,"targetPace":120},{"type":"distance","targetValue":500,"restDurationS":0,"targetPace":120}]',NULL,1000.0,240.0,40.0,60.0,120.0,24.0,203.0,150.0,162.0,'strap',66.0,124,'Felt strong','saved','completed',0,'recorded',1799390520000,1,0,0);
CREATE INDEX workoutsByDate ON workouts (status, localDate, startedAt, id, type, distanceM, durationS);
CREATE INDEX workoutsByType ON workouts (status, type, localDate, startedAt, id, distanceM);
CREATE INDEX workoutsNeedingSyncJobs ON workouts (workoutKey) WHERE needsSyncJobs = 1;
CREATE INDEX workoutsByAnalysisVersion ON workouts (analysisVersion);
CREATE INDEX bestEffortsByRank ON bestEfforts ("key", speed DESC, achievedAt, workoutKey);
CREATE INDEX wholeWorkoutEfforts ON bestEfforts ("key", scope) WHERE scope = 'workout';
CREATE INDEX syncJobsByState ON syncJobs (destination, state, isBacklog);
CREATE INDEX syncJobsByRemoteId ON syncJobs (remoteId, destination);
CREATE INDEX deletedWorkoutsByEnd ON deletedWorkouts (endedAt);
CREATE INDEX deletedWorkoutsByResult ON deletedWorkouts (logbookResultId);
CREATE INDEX workoutsByEnd ON workouts (endedAt);
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('workouts',1);
COMMIT;
PRAGMA user_version = 4;
